export {start as retryStart} from "./start";

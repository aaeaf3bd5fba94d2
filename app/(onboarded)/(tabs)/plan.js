export {default} from "@/components/plan/Schedule";

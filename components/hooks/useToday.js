import {toDay} from "@/lib/common/dates";
import {useNow} from "./useNow";

export const useToday = () => toDay(useNow());

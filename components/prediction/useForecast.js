import {useNow} from "@/components/hooks/useNow";
import {toDay} from "@/lib/common/dates";
import {forecastOf} from "@/lib/prediction/forecast";
import {useBook} from "@/store/state";

export const useForecast = () => forecastOf(useBook(), toDay(useNow()));

import {useToday} from "@/components/hooks/useToday";
import {forecastOf} from "@/lib/prediction/forecast";
import {useBook} from "@/store/state";

export const useForecast = () => forecastOf(useBook(), useToday());

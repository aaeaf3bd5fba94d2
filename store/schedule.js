import {today} from "@/lib/common/dates";
import {useShown} from "./screenState";
import {useApp} from "./state";

/** Turns the schedule to a day, from any screen. */
export const showDay = (day) => useApp.setState({dayPick: {day, pickedOn: today()}});

/** A new object each time that a day is picked, even the same one. */
export const useDayPick = () => useShown((state) => state.dayPick);

/** A day that was picked holds until midnight, so an app that is left running comes back to today. */
export const useShownDay = (currentDay) =>
    useShown(({dayPick}) => (dayPick?.pickedOn === currentDay ? dayPick.day : currentDay));

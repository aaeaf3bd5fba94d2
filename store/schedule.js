import {create} from "zustand";
import {today} from "@/lib/common/dates";

export const useSchedule = create(() => ({day: null, pickedOn: null}));

/** Turns the schedule to a day, from any screen. */
export const showDay = (day) => useSchedule.setState({day, pickedOn: today()});

/** A day that was picked holds until midnight, so an app that is left running comes back to today. */
export const useShownDay = (currentDay) =>
    useSchedule(({day, pickedOn}) => (pickedOn === currentDay ? day : currentDay));

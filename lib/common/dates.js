import dayjs from "dayjs";

// Days ("2027-03-28") and session starts ("2027-03-28T16:00") are local wall-clock text. They sort as text, and
// neither a clock change nor a time zone can move them.

export const toDay = (moment) => dayjs(moment).format("YYYY-MM-DD");
export const toMinute = (moment) => dayjs(moment).format("YYYY-MM-DD[T]HH:mm");
export const today = () => toDay(new Date());

export const dayOf = (start) => start.slice(0, 10);
export const timeOf = (start) => start.slice(11);

export const addDays = (day, count) => toDay(dayjs(day).add(count, "day"));
export const addMonths = (day, count) => toDay(dayjs(day).add(count, "month"));

/** Days are read as UTC here, so no clock change gets in. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / (MINUTES_PER_DAY * 60000);

export const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];
export const weekdayIndex = (day) => (dayjs(day).day() + 6) % 7;
export const mondayOf = (day) => addDays(day, -weekdayIndex(day));

export const MINUTES_PER_DAY = 24 * 60;

/** "16:30" → 990 */
export function minutesOf(time) {
    const [hours, minutes] = time.split(":").map(Number);
    return hours * 60 + minutes;
}

/** 990 → "16:30" */
export function clockTime(minutes) {
    const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
    return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

/** Wall-clock minutes from the start of `day` to `start`; negative if `start` lies before that day. */
export function minutesSince(day, start) {
    return daysBetween(day, dayOf(start)) * MINUTES_PER_DAY + minutesOf(timeOf(start));
}

export const formatDate = (moment) => dayjs(moment).format("D MMM YYYY");
export const formatShortDate = (moment) => dayjs(moment).format("D MMM");
export const formatWeekday = (moment) => dayjs(moment).format("dddd D MMMM");
export const formatMonth = (moment) => dayjs(moment).format("MMMM YYYY");

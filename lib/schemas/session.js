import {z} from "zod";
import {RANGES, REMINDER_LEADS} from "../common/limits.js";
import {readTime} from "../common/typed.js";
import {dayField, numberField} from "./fields.js";

export const sessionSchema = z
    .object({
        subjectId: z.string("Choose a subject."),
        day: dayField,
        time: z.string().transform(readTime).pipe(z.string("Type a time like 16:30 or 4:30 pm.")),
        durationMin: numberField("Duration in minutes", {...RANGES.durationMin, example: 45, whole: true}),
        reminderMin: z.literal(REMINDER_LEADS).nullable(),
    })
    .transform(({day, time, ...session}) => ({...session, start: `${day}T${time}`}));

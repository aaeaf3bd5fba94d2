import {z} from "zod";

export const ERASE_WORD = "ERASE";

export const eraseSchema = z.object({
    word: z.string().refine((word) => word.trim().toUpperCase() === ERASE_WORD, `Type ${ERASE_WORD} to confirm.`),
});

import {z} from "zod";
import {LIMITS} from "../common/limits.js";
import {hasPileOfMarks} from "../common/text.js";
import {cleanNoteHtml, visibleCharacters} from "../notes/html.js";
import {lengthProblem, obeys, textField} from "./fields.js";

function urlProblem(url) {
    if (url === null || /^https?:\/\/[^\s/?#]+\S*$/i.test(url)) {
        return null;
    }
    if (/^https?:\/\//i.test(url)) {
        return "A link needs an address after the //, with no spaces in it.";
    }
    return /^[^\s:/]+\.[^\s:/]+/.test(url)
        ? "Add https:// at the start of the link."
        : "A link must start with http:// or https://.";
}

function bodyProblem(html) {
    const text = visibleCharacters(html);
    return hasPileOfMarks(text)
        ? "This note has too many accents on one letter."
        : lengthProblem("A note", text, LIMITS.noteLength);
}

const titleField = textField("Title", {limit: LIMITS.titleLength});

const referenceSchema = z.object({
    title: titleField,
    url: textField("A link", {limit: LIMITS.urlLength, optional: true})
        .superRefine(obeys(urlProblem))
        // Android finds a browser only for a lower-case scheme.
        .transform((url) => url && url.replace(/^https?/i, (scheme) => scheme.toLowerCase())),
    source: textField("Source", {limit: LIMITS.titleLength, optional: true}),
});

export const urlSchema = referenceSchema.shape.url;

const isEmpty = ({title, url, source}) => `${title}${url}${source}`.trim() === "";

export const noteSchema = z.object({
    title: titleField,
    subjectId: z.string("Choose a subject."),
    bodyHtml: z.string().transform(cleanNoteHtml).superRefine(obeys(bodyProblem)),
    references: z
        .array(z.preprocess((reference) => (isEmpty(reference) ? null : reference), referenceSchema.nullable()))
        .transform((references) => references.filter(Boolean)),
});

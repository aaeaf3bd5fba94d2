import {formatPlain} from "../common/numbers.js";
import {nameKey} from "../common/text.js";
import {isBlank} from "../common/typed.js";
import {isLocked, templateSubjects} from "./reportCard.js";

/** A row that remembers how it was `prefilled`, so that a change to it can be told. */
const rowOf = (name, coefficient) => ({name, coefficient, mark: "", prefilled: {name, coefficient}});

export const BLANK_ROW = rowOf("", "1");

const isEdited = ({name, coefficient, mark, prefilled}) =>
    !isBlank(mark) || name !== prefilled.name || coefficient !== prefilled.coefficient;

/** The form's rows for `places[index]`. Whatever was typed in the rows `before` a change of semester is kept. */
export function reportCardRows(places, index, before = []) {
    const own = places[index].semester.subjects;
    const edited = before.filter(isEdited);
    const editedByName = new Map(
        edited.flatMap((row) => [row.prefilled.name, row.name].map((name) => [nameKey(name), row])),
    );
    const fromTemplate = templateSubjects(places, index)
        .filter((subject) => !(own.includes(subject) && isLocked(subject)))
        .map(({name, coefficient}) => editedByName.get(nameKey(name)) ?? rowOf(name, formatPlain(coefficient)));
    return [...new Set([...fromTemplate, ...edited]), BLANK_ROW];
}

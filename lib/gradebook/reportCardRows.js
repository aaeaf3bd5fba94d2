import {formatPlain} from "../common/numbers.js";
import {nameKey} from "../common/text.js";
import {isBlank} from "../common/typed.js";
import {destinationSubjects, isLocked} from "./reportCard.js";
import {subjectNamed} from "./rules.js";

export const BLANK_ROW = {name: "", coefficient: "1", mark: "", prefilled: false};

/** The form's rows for a destination. What was typed in the rows `before` a change of destination is kept. */
export function reportCardRows(years, destination, before = []) {
    const {own, template} = destinationSubjects(years, destination);
    const typed = before.filter(({name, mark, prefilled}) => !isBlank(mark) || (!prefilled && !isBlank(name)));
    const typedByName = new Map(typed.map((row) => [nameKey(row.name), row]));
    const fromTemplate = template
        .filter((subject) => !(subjectNamed(own, subject.name) && isLocked(subject)))
        .map(
            ({name, coefficient}) =>
                typedByName.get(nameKey(name)) ?? {
                    name,
                    coefficient: formatPlain(coefficient),
                    mark: "",
                    prefilled: true,
                },
        );
    return [...fromTemplate, ...typed.filter((row) => !fromTemplate.includes(row)), BLANK_ROW];
}

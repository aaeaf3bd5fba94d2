import {isBlank, readNumber} from "../common/typed.js";
import {lockedProblem} from "../gradebook/reportCard.js";
import {findNamed, roomProblem} from "../gradebook/rules.js";
import {textField} from "./fields.js";
import {gpaMixUpProblem, markSchema} from "./mark.js";
import {dependentFields} from "./reading.js";
import {coefficientField} from "./subject.js";

/** Rows without a mark are skipped unchecked. The others follow the rules of the subject and assessment forms. */
export function reportCardSchema(places, settings) {
    const rowSchema = dependentFields((row, {read}) => ({
        name: read(textField("Name"), row.name, "name"),
        coefficient: read(coefficientField, row.coefficient, "coefficient"),
        ...read(markSchema(settings.maxMark), row),
    }));

    return dependentFields((card, {read, complain}) => {
        const own = places.find(({key}) => key === card.key).semester.subjects;
        const rows = [];
        card.rows.forEach((typed, index) => {
            const row = !isBlank(typed.mark) && read(rowSchema, typed, "rows", index);
            if (row) {
                const added = [...rows, row].filter(({name}) => !findNamed(own, name));
                const repeated = findNamed(rows, row.name) && `${row.name} is on this report card twice.`;
                const problem = repeated || lockedProblem(own, row.name) || roomProblem("subjects", own, added.length);
                complain(problem, "rows", index, "name");
                const mixUp = readNumber(typed.mark) && gpaMixUpProblem(row.mark, settings);
                complain(
                    mixUp && `${mixUp} If it is that low, type ${row.mark}/${settings.maxMark}.`,
                    "rows",
                    index,
                    "mark",
                );
                rows.push(row);
            }
        });
        complain(card.rows.every(({mark}) => isBlank(mark)) && "Type at least one final mark.", "rows", 0, "mark");
        return {key: card.key, rows};
    });
}

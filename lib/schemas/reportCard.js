import {LIMITS} from "../common/limits.js";
import {roundHalfUp} from "../common/numbers.js";
import {isBlank, readNumber} from "../common/typed.js";
import {findNamed, roomProblem} from "../gradebook/rules.js";
import {textField} from "./fields.js";
import {gpaMixUpProblem, markSchema} from "./mark.js";
import {dependentFields} from "./reading.js";
import {coefficientField} from "./subject.js";

/** "17/20" goes onto the student's scale with no more decimals than can be typed, so that a rescale comes back exactly. */
const onTheScale = ({mark, outOf}, maxMark) =>
    outOf === null ? mark : roundHalfUp((mark / outOf) * maxMark, 10 ** -LIMITS.decimals);

/** The mark that its subject, one of the semester's `own`, has from the card already is always accepted. */
function rowSchema(own, settings) {
    const {maxMark} = settings;
    return dependentFields((row, {read, complain}) => {
        const name = read(textField("Name"), row.name, "name");
        const coefficient = read(coefficientField, row.coefficient, "coefficient");
        const stored = name && findNamed(own, name)?.reported;
        const typed = read(markSchema(maxMark, {mark: stored}), row);
        const mark = typed && onTheScale(typed, maxMark);
        const mixUp = mark !== stored && readNumber(row.mark) && gpaMixUpProblem(mark, settings);
        complain(mixUp && `${mixUp} If it is that low, type ${mark}/${maxMark}.`, "mark");
        return {name, coefficient, mark};
    });
}

/** Rows without a mark are skipped unchecked. A subject that had a card's mark and is not among the rest has it `removed`. */
export function reportCardSchema(places, settings) {
    return dependentFields((card, {read, complain}) => {
        const own = places.find(({key}) => key === card.key).semester.subjects;
        const schema = rowSchema(own, settings);
        const rows = [];
        card.rows.forEach((typed, index) => {
            const row = !isBlank(typed.mark) && read(schema, typed, "rows", index);
            if (row) {
                const added = [...rows, row].filter(({name}) => !findNamed(own, name));
                const repeated = findNamed(rows, row.name) && `${row.name} is on this report card twice.`;
                complain(repeated || roomProblem("subjects", own, added.length), "rows", index, "name");
                rows.push(row);
            }
        });
        const removed = own.filter(({name, reported}) => reported !== null && !findNamed(rows, name)).map(({id}) => id);
        const isEmpty = removed.length === 0 && card.rows.every(({mark}) => isBlank(mark));
        complain(isEmpty && "Type at least one final mark.", "rows", 0, "mark");
        return {key: card.key, rows, removed};
    });
}

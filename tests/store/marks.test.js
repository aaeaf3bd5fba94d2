import fc from "fast-check";
import {RuleError} from "@/lib/common/errors";
import {currentPlace} from "@/lib/gradebook/lookup";
import {subjectMark} from "@/lib/grades/averages";
import {changeScale, saveAssessment, saveSubject} from "@/store/gradebook";
import {subjectsOn} from "../support/arbitraries";
import {gradebook} from "../support/school";
import {bookInMemory, startStore} from "../support/startStore";

const QUIZ = {subjectId: "y1s1j1", name: "Quiz", date: "2027-01-06"};
const first = () => currentPlace(bookInMemory()).semester.subjects[0];

function percent() {
    const {maxMark} = bookInMemory().settings;
    return (100 * (subjectMark(first(), maxMark) ?? -maxMark)) / maxMark;
}

const anyWrite = fc.oneof(
    fc.boolean().map((byPoints) => () => saveSubject({...first(), byPoints})),
    fc
        .record(
            {
                mark: fc.option(fc.nat(10)),
                outOf: fc.constantFrom(null, null, 10, 20, 100),
                weight: fc.constantFrom(null, null, 30),
                byPoints: fc.boolean(),
                makeRoom: fc.boolean(),
                shareWeights: fc.boolean(),
            },
            {requiredKeys: ["mark"]},
        )
        .chain((values) =>
            fc
                .boolean()
                .map((edits) => () => saveAssessment({...QUIZ, ...(edits && first().assessments[0]), ...values})),
        ),
);

test("however a subject is counted, or if it was never asked, a change of scale moves no average and can be taken back", async () => {
    const anyStart = fc
        .constantFrom(100, 20)
        .chain((maxMark) =>
            subjectsOn(maxMark, {minLength: 1, maxLength: 1}).map((subjects) => gradebook([[subjects]], {maxMark})),
        );
    await fc.assert(
        fc.asyncProperty(anyStart, fc.array(anyWrite, {maxLength: 5}), async (book, writes) => {
            const {stored} = await startStore(book);
            const {maxMark} = book.settings;
            for (const write of writes) {
                await write().catch((error) => expect(error).toBeInstanceOf(RuleError));
                expect(first().assessments.filter(({outOf}) => first().byPoints && outOf === null)).toEqual([]);
            }
            const [rows, figure] = [stored(), percent()];
            await changeScale(120 - maxMark);
            expect(percent()).toBeCloseTo(figure, 6);
            await changeScale(maxMark);
            expect(stored()).toEqual(rows);
        }),
        {numRuns: 50},
    );
});

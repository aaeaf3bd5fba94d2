import {changedRecords} from "@/lib/gradebook/changes";
import {schoolYearName, suggestSemester, suggestYearName} from "@/lib/gradebook/defaults";
import * as edits from "@/lib/gradebook/edits";
import {saveReportCard, suggestedSemester, suggestedYear} from "@/lib/gradebook/reportCard";
import {reportCardRows} from "@/lib/gradebook/reportCardRows";
import {forecastOf} from "@/lib/prediction/forecast";
import {gradebook, subject} from "../support/school";

let count = 0;
const context = {newId: () => `new${++count}`, now: new Date(2027, 0, 6)};
const dates = {startDate: "2027-01-01", endDate: "2027-06-01"};
const many = (length, make) => Array.from({length}, (_, index) => make(index));
const semestersOf = ({years}) =>
    years[0].semesters.map(({id, name, order}) => `${order} ${name} ${id.startsWith("new") ? "new" : id}`);

test("an earlier semester takes the default name, and never becomes the current one", () => {
    const book = edits.saveSemester(
        gradebook([[80]]),
        {yearId: "y1", name: "Semester 1", order: 1, makeCurrent: true, ...dates},
        context,
    );
    expect(semestersOf(book)).toEqual(["1 Semester 1 new", "2 Semester 2 y1s1"]);
    expect(book.settings.currentSemesterId).toBe("y1s1");
});

test("a moved semester keeps a name of its own", () => {
    const book = edits.saveSemester(
        gradebook([[70, 75, 80]]),
        {id: "y1s3", yearId: "y1", name: "Autumn", order: 1, ...dates},
        context,
    );
    expect(semestersOf(book)).toEqual(["1 Autumn y1s3", "2 Semester 2 y1s1", "3 Semester 3 y1s2"]);
});

test("deleting the current semester closes the gap and selects the latest", () => {
    const book = edits.removeRecord(gradebook([[70, 75, 80]], {currentSemesterId: "y1s1"}), "semesters", "y1s1");
    expect(semestersOf(book)).toEqual(["1 Semester 1 y1s2", "2 Semester 2 y1s3"]);
    expect(book.settings.currentSemesterId).toBe("y1s3");
});

test("a first subject creates the year and the semester that it needs", () => {
    const {years, settings} = edits.saveSubject(gradebook([]), {name: "Art", coefficient: 1}, context);
    expect(years).toMatchObject([
        {
            name: "2026–27",
            semesters: [
                {
                    id: settings.currentSemesterId,
                    startDate: "2027-01-06",
                    endDate: "2027-06-05",
                    subjects: [{name: "Art"}],
                },
            ],
        },
    ]);
});

test("copying takes the nearest earlier subjects, across years, without marks or repeats", () => {
    const source = [subject("Math", [[80, 100]]), subject("Art", [[80, 100]], {coefficient: 2, targetMark: 90})];
    const book = edits.copySubjects(
        gradebook([[60, source, null], [[subject("math")]]]),
        {semesterId: "y2s1"},
        context,
    );
    expect(book.years[1].semesters[0].subjects).toMatchObject([
        {name: "math"},
        {name: "Art", coefficient: 2, targetMark: 90, colour: "#2E7D32", assessments: []},
    ]);
});

test.each([
    ["12 years", many(12, () => []), edits.saveYear, {name: "Y", order: 1}],
    ["3 semesters", [[1, 2, 3]], edits.saveSemester, {yearId: "y1", name: "S", order: 1}],
    [
        "25 subjects",
        [[many(25, (index) => subject(`S${index}`))]],
        edits.saveSubject,
        {semesterId: "y1s1", name: "Art"},
    ],
    [
        "30 assessments",
        [
            [
                [
                    subject(
                        "Art",
                        many(30, () => [50, 1]),
                    ),
                ],
            ],
        ],
        edits.saveAssessment,
        {subjectId: "y1s1j1", weight: 1},
    ],
])("the limit of %s is named", (limit, years, edit, values) => {
    expect(() => edit(gradebook(years), values, context)).toThrow(`at most ${limit}.`);
});

test("an edit changes one row, and leaves other semesters as the objects that they were", () => {
    const before = gradebook([[70, 75]]);
    const [assessment] = before.years[0].semesters[1].subjects[0].assessments;
    const after = edits.saveAssessment(before, {...assessment, mark: 90}, context);
    const {removed, ...changed} = changedRecords(before, after);
    expect([removed, Object.values(changed).flat()]).toEqual([{}, [{...assessment, mark: 90}]]);
    expect(after.years[0].semesters[0]).toBe(before.years[0].semesters[0]);
});

test("suggested names and dates follow their neighbours", () => {
    const {years} = gradebook([[70]]);
    expect(["2027-01-06", "2027-08-20"].map(schoolYearName)).toEqual(["2026–27", "2027–28"]);
    expect([1, 2].map((order) => suggestYearName(years, order))).toEqual(["2025–26", "2027–28"]);
    expect([1, 2].map((order) => suggestYearName([{name: "Year 10"}], order))).toEqual(["Year 9", "Year 11"]);
    expect(suggestSemester(years, 1, 1)).toEqual({name: "Semester 1", startDate: "2026-04-01", endDate: "2026-08-31"});
    expect(suggestSemester(years, 1, 2)).toEqual({name: "Semester 2", startDate: "2026-12-30", endDate: "2027-05-29"});
});

describe("a past report card", () => {
    const rows = [{name: "Math", coefficient: 2, mark: 70}];

    test.each([
        ["this year", "y1"],
        ["an earlier year", 1],
    ])("in %s gives the right trend", (_, year) => {
        const book = saveReportCard(gradebook([[80]]), {year, yearName: "2025–26", semester: 1, rows}, context);
        expect(forecastOf(book.years, 100).value).toBe(90);
        expect(book.settings.currentSemesterId).toBe("y1s1");
        expect(book.years[0].semesters[0].subjects).toMatchObject([
            {coefficient: 2, assessments: [{weight: 100, mark: 70}]},
        ]);
    });

    test("fills a subject that exists, and keeps its target", () => {
        const before = gradebook([[[subject("math", [], {targetMark: 75})], 80]]);
        const {years} = saveReportCard(before, {year: "y1", semester: "y1s1", rows}, context);
        expect(years[0].semesters[0].subjects).toMatchObject([
            {id: "y1s1j1", targetMark: 75, assessments: [{mark: 70}]},
        ]);
    });

    test.each([
        [[[80]], "y1", 1],
        [[[null, 80]], "y1", "y1s1"],
        [[[70, 80]], 1, 1],
        [[], 1, 1],
    ])("after %j is suggested for year %j, semester %j", (years, year, semester) => {
        const book = gradebook(years);
        expect([suggestedYear(book), suggestedSemester(book, year)]).toEqual([year, semester]);
    });

    test("keeps what was typed when its destination changes", () => {
        const {years} = gradebook([[[subject("Art")], [subject("Math"), subject("French")]]]);
        const typed = reportCardRows(years, {year: "y1", semester: 3}).map((row) =>
            row.name === "Math" ? {...row, mark: "70"} : row,
        );
        const moved = reportCardRows(years, {year: "y1", semester: "y1s1"}, typed);
        expect(moved.map(({name, mark}) => name + mark)).toEqual(["Art", "Math70", ""]);
    });
});

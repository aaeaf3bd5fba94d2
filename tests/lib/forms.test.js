import {filterNotes} from "@/lib/notes/filter";
import {assessmentSchema, reportCardSchema, subjectSchema} from "@/lib/schemas/gradebook";
import {noteSchema} from "@/lib/schemas/note";
import {sessionSchema} from "@/lib/schemas/session";
import {gradebook, note, subject} from "../support/school";

/** The value of one field, or the first message. */
function outcome(schema, valid, field, typed) {
    const {data, error} = schema.safeParse({...valid, [field]: typed});
    return error ? error.issues[0].message : data[field];
}

const book = gradebook([
    [
        [
            subject("Français", [
                [80, 20.1],
                [80, 44.2],
            ]),
        ],
    ],
]);
const {subjects} = book.years[0].semesters[0];

describe("an assessment", () => {
    const valid = {name: "Test", weight: "10", mark: "", date: "2027-01-06"};
    const read = (field, typed, editing) => outcome(assessmentSchema(subjects[0], editing, 100), valid, field, typed);

    test.each([
        ["85,5", 85.5],
        ["85.5", 85.5],
        [".5", 0.5],
        ["85.", 85],
        [" 85\u00a0", 85],
        ["٨٥٫٥", 85.5],
        ["۸۵", 85],
        ["８５．５", 85.5],
        ["\u200f85", 85],
        ["0", 0],
        ["-0", 0],
        ["", null],
        ["  ", null],
        ["1.234567", 1.234567],
        ["1.50000000", 1.5],
    ])("reads the mark %j as %j", (typed, value) => expect(read("mark", typed)).toBe(value));

    test.each(["17/20", "B+", "1e2", "8 5", "1,2,3", ".", "-", "85%", "8²", "0x10", "Infinity"])(
        "never reads %j in part",
        (typed) => {
            expect(read("mark", typed)).toBe("Type one number from 0 to 100, like 72.5.");
        },
    );

    test.each([
        ["mark", "100.01", "Mark must be from 0 to 100."],
        ["mark", "-1", "Mark must be from 0 to 100."],
        ["mark", "1.2345678", "Mark can have at most 6 decimals."],
        ["weight", "0.5", "Weight must be from 1 to 100."],
        ["weight", "", "Weight is required. Type a number from 1 to 100."],
        ["weight", "35.8", "Weights in a subject cannot total more than 100%. Only 35.7% is left."],
        ["weight", "35,7 %", 35.7],
        ["name", " ", "Name is required."],
    ])("%s %j gives %j", (field, typed, result) => expect(read(field, typed)).toBe(result));

    test("does not count its own old weight", () => {
        expect(read("weight", "79.9", subjects[0].assessments[1])).toBe(79.9);
    });

    test("keeps a seventh decimal that came from rescaling", () => {
        expect(read("mark", "0.2469134", {mark: 0.2469134})).toBe(0.2469134);
    });
});

test.each([
    ["name", "  L'art 🎨 ", "L'art 🎨"],
    ["name", "رياضيات", "رياضيات"],
    ["name", "👩‍🔬".repeat(40), "👩‍🔬".repeat(40)],
    ["name", "x".repeat(41), "Name can have at most 40 characters. This one has 41."],
    ["name", "FRANC\u0327AIS ", "This semester already has a subject called Français."],
    ["coefficient", "0.4", "Coefficient must be from 0.5 to 10."],
    ["targetMark", "21", "Target must be from 0 to 20."],
    ["targetMark", "0", 0],
])("a subject's %s %j gives %j", (field, typed, result) => {
    const valid = {name: "Art", coefficient: "1", colour: "#000000", targetMark: ""};
    expect(outcome(subjectSchema(subjects, undefined, 20), valid, field, typed)).toBe(result);
});

describe("a report card", () => {
    const read = (semester, ...rows) =>
        outcome(
            reportCardSchema(book),
            {year: "y1", semester},
            "rows",
            rows.map(([name, mark]) => ({name, mark, coefficient: "1"})),
        );

    test("skips rows without a mark, whatever else they hold", () => {
        expect(read(1, ["Art", "0"], ["", ""], ["x".repeat(99), " "])).toEqual([
            {name: "Art", coefficient: 1, mark: 0},
        ]);
    });

    test("follows the rules of the ordinary forms", () => {
        expect(read(1, ["Art", ""])).toBe("Type at least one final mark.");
        expect(read(1, ["", "80"])).toBe("Name is required.");
        expect(read(1, ["Art", "80"], ["ART", "70"])).toBe("ART is on this report card twice.");
        expect(read("y1s1", ["français", "80"])).toBe("Français already has assessments in this semester.");
        expect(read("y1s1", ...Array.from({length: 25}, (_, row) => [`S${row}`, "80"]))).toBe(
            "A semester can hold at most 25 subjects.",
        );
    });
});

describe("a session", () => {
    const valid = {subjectId: "s", day: "2027-01-06", time: "16:00", durationMin: "45", reminderMin: null};

    test.each([
        ["16:30", "16:30"],
        [" 16.30", "16:30"],
        ["16h30", "16:30"],
        ["930", "09:30"],
        ["16", "16:00"],
        ["4:30 PM", "16:30"],
        ["12am", "00:00"],
        ["١٦:٣٠", "16:30"],
    ])("reads the time %j as %s", (time, clock) =>
        expect(sessionSchema.parse({...valid, time}).start).toBe(`2027-01-06T${clock}`),
    );

    test.each(["24:00", "16:60", "16:3", "13pm", "", "soon"])("refuses the time %j", (time) => {
        expect(outcome(sessionSchema, valid, "time", time)).toBe("Type a time like 16:30 or 4:30 pm.");
    });

    test.each([
        ["9", /from 10 to 240/],
        ["241", /from 10 to 240/],
        ["45.5", /whole number/],
    ])("refuses %s minutes", (typed, message) => {
        expect(outcome(sessionSchema, valid, "durationMin", typed)).toMatch(message);
    });
});

describe("a note", () => {
    const valid = {title: "T", subjectId: "s", bodyHtml: "", references: []};
    const body = (html) => outcome(noteSchema, valid, "bodyHtml", html);
    const link = (url) => outcome(noteSchema, valid, "references", [{title: "Book", url, source: ""}]);

    test("keeps its formats and its words, and nothing that can run or load", () => {
        const html =
            '<h2 onclick="x()">A</h2><ul><li><b style="color:red">B</b></li></ul><img src="//x.test/a"><a href="//x.test">C</a><script>x()</script><div>a &lt; b &amp; c</div>';
        expect(body(html)).toBe("<h2>A</h2><ul><li><b>B</b></li></ul>C<div>a &lt; b &amp; c</div>");
    });

    test("counts visible characters against its limit", () => {
        const full = `<div><b>${"&amp;😀".repeat(10000)}</b></div>`;
        expect(body(full)).toBe(full);
        expect(body(`${full}x`)).toBe("A note can have at most 20,000 characters. This one has 20,001.");
    });

    test.each([
        ["  HTTPS://Example.org/A ", [{title: "Book", url: "https://Example.org/A", source: null}]],
        ["", [{title: "Book", url: null, source: null}]],
        ["www.example.org", "Add https:// at the start of the link."],
        ["javascript:alert(1)", "A link must start with http:// or https://."],
        ["https://", "A link needs an address after the //, with no spaces in it."],
    ])("reads the link %j", (url, result) => expect(link(url)).toEqual(result));

    test("drops a reference that was left empty", () => {
        expect(outcome(noteSchema, valid, "references", [{title: "", url: " ", source: ""}])).toEqual([]);
    });

    test("is found whatever the case and accents, and under its subject's name in any semester", () => {
        const {years} = gradebook([[70, [subject("MATH"), subject("Art")]]]);
        const notes = [
            note("old", "y1s1j1", "Équations"),
            note("new", "y1s2j1", "100% sure"),
            note("art", "y1s2j2", "a_b"),
        ];
        const found = (search, under) => filterNotes(notes, years, {search, subject: under}).map(({id}) => id);
        expect([found(" EQUA"), found("%"), found("_")]).toEqual([["old"], ["new"], ["art"]]);
        expect(found("", years[0].semesters[1].subjects[0])).toEqual(["old", "new"]);
    });
});

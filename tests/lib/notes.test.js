import {filterNotes} from "@/lib/notes/filter";
import {noteSchema} from "@/lib/schemas/note";
import {outcome} from "../support/outcome";
import {gradebook, note, subject} from "../support/school";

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

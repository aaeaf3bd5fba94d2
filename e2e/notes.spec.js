import {gradebook, note, subject} from "../tests/support/school.js";
import {SAMPLE} from "./support/sample.js";
import {expect, test} from "./support/test.js";

test.use({permissions: ["clipboard-read", "clipboard-write"]});

async function newNote(student) {
    await student.open("/notes", gradebook([[70]]));
    await student.tap("Add a note");
    await student.fill({Title: "Note"});
    await student.editor().click();
}

async function saveAndReopen(student) {
    await student.save();
    await student.tap(/^Note Math/);
    await expect(student.editor()).not.toBeEmpty();
    return (await student.stored()).notes[0].bodyHtml;
}

test("pasted text keeps its words and lines, and nothing in it runs or loads", async ({student, page, origin}) => {
    const requests = [];
    page.on("request", (request) => requests.push(request.url()));
    await newNote(student);
    const html = `<p style="color:red">First line</p><img src="${origin}/pixel" onerror="console.error('ran')"><p>Second</p>`;
    await page.evaluate((flavours) => navigator.clipboard.write([new ClipboardItem(flavours)]), {
        "text/html": html,
        "text/plain": "First line\r\nSecond\n\na < b & c </script>",
    });
    await page.keyboard.press("Control+V");
    const stored = await saveAndReopen(student);
    expect((await student.editor().innerText()).split(/\n+/)).toEqual(["First line", "Second", "a < b & c </script>"]);
    expect(stored.replace(/<\/?(div|br)>/g, "")).not.toContain("<");
    expect(requests.filter((url) => url.includes("pixel"))).toEqual([]);
});

test("headings and lists are kept", async ({student, page}) => {
    async function format(name) {
        await page.getByRole("checkbox", {name}).click();
        await expect(page.getByRole("checkbox", {name})).toBeChecked();
    }
    await newNote(student);
    await page.keyboard.press("Enter");
    await format("Heading");
    await student.typeOn("Steps");
    await format("Numbered list");
    await student.typeOn("Read", "Write");
    await saveAndReopen(student);
    await expect(student.editor().locator("h2")).toHaveText("Steps");
    await expect(student.editor().locator("ol > li")).toContainText(["Read", "Write"]);
});

test("a note over the limit is not saved, and not cut", async ({student, page}) => {
    await page.setViewportSize({width: 320, height: 568});
    await newNote(student);
    await student.editor().fill("x".repeat(20001));
    await student.field("Title").focus();
    await student.tap("Save");
    await expect(student.text("A note can have at most 20,000 characters. This one has 20,001.")).toBeInViewport();
    expect(await student.editor().textContent()).toHaveLength(20001);
});

test("leaving with unsaved changes asks first, whichever way back is taken", async ({student, page}) => {
    await student.open("/notes", ...SAMPLE);
    await student.tap(/^Quadratics/);
    await student.editor().getByText("first").click();
    await page.keyboard.press("End");
    await page.keyboard.type(" always");
    await student.tap("Back");
    await student.inDialog("Keep editing");
    await expect(student.editor()).toContainText("first always");
    await page.goBack();
    await student.inDialog("Discard");
    await expect(student.button("Add a note")).toBeVisible();
    expect((await student.stored()).notes).toEqual(SAMPLE[1].notes);
});

test("a link needs its scheme, and opens beside the note", async ({student, page, origin}) => {
    await student.open("/note/note/edit", ...SAMPLE);
    await student.fill({"Reference 1 link": "www.example.org"});
    await student.tap("Save");
    await expect(student.text("Add https:// at the start of the link.")).toBeVisible();
    await student.fill({"Reference 1 link": `${origin}/metadata.json`});
    const [opened] = await Promise.all([page.context().waitForEvent("page"), student.tap("Open Reference 1")]);
    await expect(opened).toHaveURL(`${origin}/metadata.json`);
    await expect(student.field("Title")).toHaveValue("Quadratics");
});

test("a subject's notes span semesters, can be searched, and deleted", async ({student}) => {
    const notes = [
        note("old", "y1s1j1", "Équations"),
        note("new", "y1s2j1", "Graphs"),
        note("art", "y1s2j2", "Colour"),
    ];
    await student.open("/subject/y1s2j1", gradebook([[70, [subject("Math"), subject("Art")]]]), {notes});
    await student.tap("Notes for Math");
    await expect(student.part("note")).toHaveText([/Équations/, /Graphs/]);
    await student.fill({"Search by title": "equa"});
    await expect(student.part("note")).toHaveText([/Équations/]);
    await student.tap(/^Équations/);
    await student.tap("Delete");
    await student.inDialog("Delete");
    await expect(student.text("No note matches. Try another subject or word.")).toBeVisible();
});

test("the search refuses a flood, and keeps what it had", async ({student}) => {
    await student.open("/notes", ...SAMPLE);
    await student.fill({"Search by title": "quad"});
    for (const [text, message] of [
        [`a${"\u0301".repeat(500)}`, /too many accents/],
        [`a${"\u0301".repeat(50000)}`, /too long/],
        ["x".repeat(10_000_000), /too long/],
    ]) {
        await student.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
        await student.field("Search by title").press("Control+V");
        await expect(student.text(message)).toBeVisible();
        await expect(student.field("Search by title")).toHaveValue("quad");
    }
});

test("a double tap on a reference's trash removes only that one", async ({student, page}) => {
    const references = ["First", "Second", "Third"].map((title) => ({id: title, noteId: "note", title}));
    await student.open("/note/note/edit", SAMPLE[0], {...SAMPLE[1], references});
    const trash = student.button("Remove Reference 1");
    await trash.scrollIntoViewIfNeeded();
    const {x, y} = await trash.boundingBox();
    await page.mouse.dblclick(x + 22, y + 22, {delay: 60});
    await student.save();
    expect((await student.stored()).references.map(({title}) => title).sort()).toEqual(["Second", "Third"]);
});

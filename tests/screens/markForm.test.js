import {fireEvent, screen} from "expo-router/testing-library";
import {openApp, settle, type} from "../support/renderApp";
import {gradebook, subject} from "../support/school";

const openForm = (marks, more) =>
    openApp("/assessment/create?subjectId=y1s2j1", gradebook([[null, [subject("Math", marks, more)]]]));

const OWN_TOTAL = [[15, null, {outOf: 20}]];

/**
 * RCTTextInputComponentView.mm: a number pad has no return key. It gets a button above it if the field names a key, and
 * that button sends the submit event. Gives the labels of the fields that were then told to take the focus.
 */
async function pressKeyAbovePad(label, key) {
    const input = screen.getByLabelText(label);
    expect(input.props).toMatchObject({inputMode: "decimal", enterKeyHint: key, submitBehavior: "submit"});
    const {focus} = input.parent.instance;
    focus.mockClear();
    fireEvent(input, "submitEditing");
    await settle();
    return focus.mock.contexts.map(({props}) => props["aria-label"]);
}

test.each([
    ["its marks have their own totals", OWN_TOTAL, {}],
    ["it is counted by points", [], {byPoints: true}],
])("the key on Mark goes on to Out of where %s, and saves from there", async (_, marks, more) => {
    const {stored} = await openForm(marks, more);
    await type("Mark", "17");
    expect(await pressKeyAbovePad("Mark", "next")).toEqual(["Out of"]);
    expect(stored().assessments).toHaveLength(marks.length);
    await type("Out of", "20");
    await pressKeyAbovePad("Out of", "done");
    expect(stored().assessments.at(-1)).toMatchObject({mark: 17, outOf: 20});
});

test.each([
    ["85", [[70]], {mark: 85, outOf: null}],
    ["17/20", OWN_TOTAL, {mark: 17, outOf: 20}],
])("the key on Mark saves %s at once", async (typed, marks, saved) => {
    const {stored} = await openForm(marks);
    await type("Mark", typed);
    await pressKeyAbovePad("Mark", "done");
    expect(stored().assessments).toMatchObject([{}, saved]);
});

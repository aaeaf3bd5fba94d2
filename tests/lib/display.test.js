import {formatPlain} from "@/lib/common/numbers";
import {isolateNames} from "@/lib/common/text";
import {assessmentsByDate, gradeBand} from "@/lib/grades/averages";
import {averageDisplay, nearMissNote, subjectSummary, targetReport} from "@/lib/grades/display";
import {gradebook, subject} from "../support/school";

const built = (marks, targetMark) =>
    gradebook([[[subject("Math", marks, {targetMark})]]]).years[0].semesters[0].subjects[0];

test.each([
    [82, 100, "percent", {main: "82.00"}],
    [82, 100, "four", {main: "3.20", beside: "82.00"}],
    [16.4, 20, "percent", {main: "16.40", unit: " / 20", beside: "82.00%"}],
    [16.4, 20, "four", {main: "3.20", beside: "16.40 / 20"}],
    [0, 100, "percent", {main: "0.00"}],
    [null, 100, "four", {main: "–"}],
])("%s out of %d as %s", (average, maxMark, gpaDisplay, expected) => {
    expect(averageDisplay(average, {maxMark, gpaDisplay})).toEqual(expected);
});

test("bands change at 90, 80, 70 and 60, or at 16, 14, 12 and 10", () => {
    expect([90, 89.999, 80, 70, 60, 59.9].map((mark) => gradeBand(mark, 100))).toEqual([0, 1, 1, 2, 3, 4]);
    expect([16, 14, 12, 10, 9.9].map((mark) => gradeBand(mark, 20))).toEqual([0, 1, 2, 3, 4]);
});

test("a figure that rounds up to a threshold says that it is under it", () => {
    expect([59.996, 59.99, 60].map((mark) => nearMissNote(mark, 100))).toEqual([
        "Under 60 by less than 0.01",
        null,
        null,
    ]);
    const barely = built([[79.996, 100]], 80);
    expect(targetReport(barely, 100).detail).toContain("You missed 80 by less than 0.01");
    expect(subjectSummary(barely, 100)).toContain("unreachable · Behind by less than 0.01");
});

test.each([
    [[[90, 80]], 70, "Target already secured", "Target 70: met"],
    [[[70, 100]], 70, "Target met", "Target 70: met"],
    [[[69, 100]], 70, "Target missed", "Target 70: unreachable"],
    [[[70, 40]], 75, "Required mark: 78.34", "Target 75: reachable"],
    [[[70, 40]], 95, "Unreachable", "Target 95: unreachable"],
    [[[70, 40]], null, "No target", "No target"],
])("%j with target %s is %s", (marks, target, heading, inList) => {
    expect(targetReport(built(marks, target), 100).heading).toBe(heading);
    expect(subjectSummary(built(marks, target), 100)).toBe(`Coefficient 1 · ${inList}`);
});

test("assessments run by date, then by order of entry", () => {
    const assessments = ["2027-03-01", "2027-01-01", "2027-03-01"].map((date, id) => ({id, date}));
    expect(assessmentsByDate({assessments}).map(({id}) => id)).toEqual([1, 0, 2]);
});

test("a stored number goes back into its field without an exponent", () => {
    expect([0, 100, 85.5, 0.0000002, null].map(formatPlain)).toEqual(["0", "100", "85.5", "0.0000002", ""]);
});

test("a right-to-left name does not pull the figures of an English line around it", () => {
    expect(isolateNames("لغة عربية · 5 Jan")).toBe("\u2067لغة عربية\u2069 · 5 Jan");
    expect(isolateNames("رياضيات 2")).toBe("رياضيات 2");
});

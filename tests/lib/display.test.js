import {formatPlain} from "@/lib/common/numbers";
import {isolateNames} from "@/lib/common/text";
import {assessmentsByDate, gradeBand} from "@/lib/grades/averages";
import {averageDisplay, nearMissNote} from "@/lib/grades/display";
import {subjectBand} from "@/lib/grades/targets";
import {targetReport, targetSummary} from "@/lib/grades/targetWording";
import {shareText, unassignedText, weightSummary} from "@/lib/grades/weightWording";
import {gradebook, subject} from "../support/school";

const built = (marks, targetMark, more) =>
    gradebook([[[subject("Math", marks, {targetMark, ...more})]]]).years[0].semesters[0].subjects[0];

test.each([
    [82, 100, "percent", {main: "82.00"}],
    [82, 100, "four", {main: "3.20", beside: "82.00%"}],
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
    expect(targetSummary(barely, 100)).toContain("unreachable · Behind by less than 0.01");
});

test.each([
    [[[90, 80]], 70, "Target already secured", "Target 70: met"],
    [[[70, 100]], 70, "Target met", "Target 70: met"],
    [[[69, 100]], 70, "Target missed", "Target 70: unreachable"],
    [[[70, 40]], 75, "Required mark: 78.34", "Target 75: reachable"],
    [[[70, 40]], 95, "Unreachable", "Target 95: unreachable"],
    [
        [
            [79, 33.33],
            [80, 33.33],
            [81, 33.33],
        ],
        80,
        "Target met",
        "Target 80: met",
    ],
    [[[70], [74]], 75, "Next mark needed: 81.00", "Target 75: reachable"],
    [[[70], [74]], 95, "It takes more than one mark", "Target 95: reachable"],
    [[[70], [74]], 40, "On target so far", "Target 40: reachable"],
    [[[70, 40]], null, "No target", "No target"],
])("%j with target %s is %s", (marks, target, heading, inList) => {
    expect(targetReport(built(marks, target), 100).heading).toBe(heading);
    expect(targetSummary(built(marks, target), 100)).toContain(inList);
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

test("a finished semester is settled, and says what missing weight would need", () => {
    expect(
        targetReport(
            built(
                [
                    [70, 20],
                    [74, 20],
                ],
                75,
            ),
            100,
            true,
        ),
    ).toEqual({
        heading: "Target missed",
        detail: "The semester is over. You missed 75 by 3.00.",
        aside: "If more marks come, you need 77.00 on the remaining 60%.",
    });
});

test("with shared weights, secured and unreachable hold for what is listed", () => {
    const asides = [30, 99].map((target) => targetReport(built([[70], [null]], target), 100).aside);
    expect(asides).toEqual(Array(2).fill("This holds for the assessments listed so far."));
});

test("a subject that is off target is never green", () => {
    expect([95, 90].map((target) => subjectBand(built([[92]], target), 100))).toEqual([2, 0]);
});

test("rows and the form say what each mark counts for", () => {
    const categories = [
        {name: "Homework", weight: 20},
        {name: "Tests", weight: 30},
    ];
    const math = built(
        [
            [80, 10],
            [80, null, {category: "Homework", counts: 2}],
            [80, null, {category: "Homework"}],
            [80],
            [80, null, {counts: 0}],
        ],
        null,
        {categories},
    );

    expect(math.assessments.map((one) => weightSummary(math, one))).toEqual([
        "10%",
        "Homework · Counts ×2",
        "Homework · Counts ×1",
        "Counts ×1",
        "Does not count",
    ]);
    expect(shareText(math, math.assessments[2], 100)).toBe(
        "It counts like the others in Homework: for now, 6.7% of your Math mark.",
    );
    expect(unassignedText(math, 100)).toBe("No assessment yet for Tests (30%).");
});

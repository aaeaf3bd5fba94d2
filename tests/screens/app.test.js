import {fireEvent, screen} from "expo-router/testing-library";
import {adSlot} from "@/services/adSlot";
import {openApp, SCHOOL, settle, tap, type} from "../support/renderApp";
import {gradebook} from "../support/school";
import {career, SIZES} from "../support/sizes";

test("from first run to a first average", async () => {
    await openApp("/");
    await tap("Out of 20", "radio");
    await tap("Start");
    await tap("Add your first subject");
    await type("Name", "Math");
    await tap("Save");
    await tap("Add a mark to Math");
    await type("Mark", "16,4");
    await tap("Save");
    fireEvent.press(screen.getByLabelText("Home"));
    await settle();
    expect(screen.getAllByText("16.40").length).toBeGreaterThan(0);
});

test("Performance draws the dashed point with the phone's charts, and says the same in words", async () => {
    await openApp("/performance", gradebook([[70, 75, 80]]));
    const point = screen.getByTestId("predicted-point", {includeHiddenElements: true});
    expect(point.findAll(({type: host}) => host === "RNSVGPath")[0].props.strokeDasharray).toHaveLength(2);
    expect(
        screen.getByRole("img", {
            name: /Semester 3: 80.00. Predicted average for next semester: 85.00, likely 68 to 86/,
        }),
    ).toBeOnTheScreen();
    await tap(/^What if/);
    await type("What-if average, out of 100", "65");
    expect(
        screen.getByText(/If next semester ends on 65.00, the trend for the semester after it is 70.00./),
    ).toBeOnTheScreen();
});

test("Home takes the same few statements for 80 assessments as for 27,000", async () => {
    const counts = [];
    for (const size of [SIZES.typical, SIZES.limits]) {
        const {db} = await openApp("/", ...career(size));
        expect(screen.getByTestId("predicted")).toBeOnTheScreen();
        counts.push(db.statements.filter((sql) => /^\s*SELECT/.test(sql)).length, db.statements.length);
        screen.unmount();
    }
    expect(counts).toEqual([4, 12, 4, 12]);
});

describe("the ad slot", () => {
    const banner = () => Promise.resolve({text: "Fixed banner"});
    const failure = () => Promise.reject(new Error("Offline"));

    test.each([
        ["shows a banner, asked for as non-personalised and nothing else", true, banner, ["Ad: Fixed banner"]],
        ["stays empty and silent on an error", true, failure, []],
        ["asks for nothing without consent", false, banner, []],
    ])("%s", async (_, adConsent, standIn, shown) => {
        adSlot.load = jest.fn(standIn);
        await openApp("/", gradebook([[70]], {adConsent}));
        expect(adSlot.load.mock.calls).toEqual(adConsent ? [[{nonPersonalised: true}]] : []);
        expect(screen.queryAllByTestId(/^(ad|toast)$/).map(({children}) => children.join(""))).toEqual(shown);
    });
});

test.each([
    ["/grades", "Add a year"],
    ["/year/create", "Which year do you want to add?"],
    ["/semester/y1s1/edit", "What should change in this semester?"],
    ["/report-card", "Which semester is it for?"],
    ["/plan/create", "Minutes per week"],
    ["/year/y1/goal", "Goal, out of 100"],
    ["/subject/y1s3j1/try", "Nothing here is saved."],
    ["/notes", "No notes yet."],
    ["/settings", "Allowed"],
    ["/erase", "Erase everything"],
])("%s opens", async (url, text) => {
    await openApp(url, SCHOOL);
    expect(screen.getByText(text, {includeHiddenElements: true})).toBeOnTheScreen();
});

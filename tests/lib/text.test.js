import fc from "fast-check";
import {drawable, LONGEST_LINE, nameKey} from "@/lib/common/text";
import {textField} from "@/lib/schemas/fields";
import {noteSchema} from "@/lib/schemas/note";

const name = textField("Name");
const problems = (text) => name.safeParse(text).error?.issues.map(({message}) => message);
const PILE = `a${"\u0301\u0323".repeat(25000)}`;

test("a name with nothing visible in it is required", () => {
    const unseen = fc.constantFrom(..." \u200d\u200c\u3164\u2800\u202e\u2060\u00ad\u115f\uffa0\ufe0f\u034f\u{e0041}");
    fc.assert(
        fc.property(fc.string({unit: unseen, maxLength: 12}), (text) => {
            expect(problems(text)).toEqual(["Name is required."]);
        }),
    );
});

test.each(["👩‍👩‍👧‍👦".repeat(40), "🏴󠁧󠁢󠁷󠁬󠁳󠁿", "می\u200cخواهم", "Tiếng Việt", "བསྒྲུབས", "⠁⠀⠃", "हिन्दी"])(
    "%s is saved and drawn as typed",
    (text) => {
        expect(name.parse(text)).toBe(text);
        expect(drawable(text)).toBe(text);
    },
);

test("a direction control is neither saved nor drawn", () => {
    expect(name.parse("Math\u202e")).toBe("Math");
    expect(drawable("Math\u202e · 6 Jan")).toBe("Math · 6 Jan");
});

test("bulky text is refused with its cause", () => {
    expect(problems(PILE)).toEqual(["Name has too many accents on one letter. Type it again."]);
    expect(problems("x".repeat(1e7))).toEqual(["Name can have at most 40 characters. This one is far longer."]);
});

test("bulky text that is already stored is drawn and compared short", () => {
    expect(drawable(`${PILE} · 6 Jan`)).toBe(`${PILE.slice(0, 31)}… · 6 Jan`);
    expect(nameKey(PILE).length).toBeLessThan(40);
    expect(drawable("👩\u200d".repeat(25000))).toHaveLength(LONGEST_LINE);
});

test.each([
    [30, true],
    [31, false],
])("names, notes and drawing agree on a pile of %i accents", (height, allowed) => {
    const pile = `x${"\u0301".repeat(height)}`;
    const saved = [name, noteSchema.shape.bodyHtml].map((schema) => schema.safeParse(pile).success);
    expect([...saved, drawable(pile) === pile]).toEqual([allowed, allowed, allowed]);
});

import {spawnSync} from "node:child_process";
import {readHistories, scoreHistories} from "@/scripts/backtest-scores";

test("figures names each line that it cannot read, and exits with 1", () => {
    const good = JSON.stringify({maxMark: 100, years: []});
    const input = `\ufeff${good}\r\n\r\n{oops\n{"maxMark": 50, "years": []}\n`;
    const {status, stdout, stderr} = spawnSync(process.execPath, ["scripts/figures.js"], {input, encoding: "utf8"});
    expect([status, stdout]).toEqual([1, '{"years":[],"prediction":null}\n']);
    expect(stderr).toMatch(/^line 3: .*\nline 4: maxMark /);
});

describe("the backtest", () => {
    const CLEAN = "maxMark,term1,term2,term3\n20,14,15,13.5\n";

    test("scores in percent of the scale", () => {
        const scores = scoreHistories(readHistories(CLEAN));
        expect(scores).toMatchObject({predictions: 2, trendError: 12.5, lastTermError: 7.5, coverage: 1});
        // Half-widths of 1.28 × 7 and 1.28 × √43.
        expect(scores.intervalScore).toBeCloseTo(8.96 + 8.3935, 3);
    });

    test("charges ten times a miss", () => {
        const {coverage, intervalScore} = scoreHistories(readHistories("maxMark,term1,term2\n100,50,60\n"));
        expect([coverage, intervalScore.toFixed(2)]).toEqual([0, "28.32"]);
    });

    test("reads a spreadsheet's export like the clean file", () => {
        expect(readHistories("Marks\r\n\r\nTerm 3; Max Mark;term1;term2\r\n13,5;20;14;15\r\n;;;\r\n")).toEqual(
            readHistories(CLEAN),
        );
    });

    test("names the line of a bad cell", () => {
        expect(() => readHistories(`${CLEAN}20,14,B+,3\n`)).toThrow('line 3: term2 is "B+"');
    });
});

/** Reads the line chart as drawn: positions become marks through the axis's own ticks. */
export function readChart(student, testId = "line-chart") {
    return student.part(testId).evaluate((chart) => {
        const all = (selector) => [...chart.querySelectorAll(selector)];
        const part = (testId) => all(`[data-testid="${testId}"] > *`);
        const ticks = all('[data-testid="ticks"] > text').map((tick) => ({
            mark: Number(tick.textContent),
            y: tick.previousSibling.y1.baseVal.value,
        }));
        const [bottom, top] = [ticks[0], ticks.at(-1)];
        const toMark = (y) =>
            Number((bottom.mark + ((y - bottom.y) / (top.y - bottom.y)) * (top.mark - bottom.mark)).toFixed(2)) + 0;
        const isDashed = (shape) =>
            getComputedStyle(shape).strokeDasharray !== "none" && getComputedStyle(shape).stroke !== "none";

        function point(shape) {
            const {x, y, width, height} = shape.getBBox();
            return {
                x: x + width / 2,
                mark: toMark(y + height / 2),
                dashed: isDashed(shape),
                fill: getComputedStyle(shape).fill,
            };
        }

        const line = (shape) =>
            shape && {marks: [shape.y1, shape.y2].map((y) => toMark(y.baseVal.value)), dashed: isDashed(shape)};

        function textBox(element) {
            const range = document.createRange();
            range.selectNodeContents(element);
            return range.getBoundingClientRect();
        }

        const frame = chart.getBoundingClientRect();
        const labels = all("text");
        const boxes = labels.map(textBox);
        // A text's box is a little taller than its letters.
        const overlap = (a, b) =>
            a !== b && a.left < b.right && b.left < a.right && a.top + 2 < b.bottom && b.top + 2 < a.bottom;
        const isOutside = (box) => box.left < frame.left - 0.5 || box.right > frame.right + 0.5 || box.top < frame.top;
        return {
            axis: [bottom.mark, top.mark],
            points: part("points").map(point),
            solid: part("solid-line").every((shape) => !isDashed(shape)),
            predicted: part("predicted-point").map(point)[0],
            segment: line(part("predicted-segment")[0]),
            trend: part("trend-line").flatMap((shape) => line(shape).marks),
            range: line(part("likely-range")[0])?.marks,
            outlook: part("outlook-range").flatMap(({points}) => [...points].map(({y}) => toMark(y))),
            supposed: part("what-if-points").map((shape) => point(shape).mark),
            labels: labels.map((label) => label.textContent),
            badLabels: labels
                .filter((_, at) => isOutside(boxes[at]) || boxes.some((box) => overlap(box, boxes[at])))
                .map((label) => label.textContent),
        };
    });
}

// Draws the app's icons: a rising line that ends in a dashed point.
import {chromium} from "@playwright/test";
import {colours} from "../components/theme.js";
import {LAUNCH} from "../e2e/support/browser.js";

const ICONS = [
    {name: "icon", size: 1024, margin: 14, ground: colours.primary},
    {name: "favicon", size: 48, margin: 2, ground: colours.primary},
    // Android masks an adaptive icon, so its drawing stays in the middle.
    {name: "mark", size: 1024, margin: 48},
    {name: "notification", size: 96, margin: 2, ink: colours.surface},
];

function drawing({size, margin, ground = "none", ink = colours.onPrimary}) {
    const side = 100 + 2 * margin;
    return `<svg width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}" style="display: block">
        <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" fill="${ground}" />
        <g fill="none" stroke="${ink}" stroke-width="6" stroke-linejoin="round">
            <path d="M10 84 L32 58 L52 66" />
            <path d="M52 66 L73 37" stroke-dasharray="6 4" />
            <circle cx="82" cy="24" r="13" stroke-width="5" pathLength="70" stroke-dasharray="7 3" />
        </g>
        <g fill="${ink}"><circle cx="10" cy="84" r="7" /><circle cx="32" cy="58" r="7" /><circle cx="52" cy="66" r="7" /></g>
    </svg>`;
}

const browser = await chromium.launch(LAUNCH);
const page = await browser.newPage({viewport: {width: 1100, height: 1100}});
for (const icon of ICONS) {
    await page.setContent(drawing(icon));
    await page.locator("svg").screenshot({path: `assets/${icon.name}.png`, omitBackground: true});
}
await browser.close();

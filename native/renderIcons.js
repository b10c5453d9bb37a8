// Draws every app icon from assets/icon.svg: `node native/renderIcons.js`.
import { readFile, writeFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { launchOptions } from "../e2e/support/chromium.js";
import { inProject } from "./testing/project.js";

const source = await readFile(inProject("assets/icon.svg"), "utf8");

// Android's adaptive icon uses the whole drawing; the others its middle two thirds.
const crop = svg => svg.replace("0 0 108 108", "18 18 72 72");
const roundedBy = radius =>
    crop(source).replace(
        'id="ground" width="108" height="108"',
        `x="18" y="18" width="72" height="72" rx="${radius}"`,
    );
const markOnly = source.replace(/<rect id="ground".*/, "");
const square = crop(source);
const rounded = roundedBy(16);

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS = "ios/SalesPortal/Images.xcassets";

// Apple refuses an app icon that has an alpha channel.
const ICONS = [
    ["assets/icons/icon-192.png", rounded, 192],
    ["assets/icons/icon-512.png", rounded, 512],
    [
        "assets/icons/maskable-512.png",
        source.replace("0 0 108 108", "12 12 84 84"),
        512,
    ],
    ["assets/icons/apple-touch-icon.png", square, 180],
    [`${IOS}/AppIcon.appiconset/AppIcon.png`, square, 1024],
    [`${IOS}/LaunchMark.imageset/LaunchMark.png`, markOnly, 648],
    ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
        const folder = `android/app/src/main/res/mipmap-${density}`;
        return [
            [`${folder}/ic_launcher.png`, rounded, 48 * scale],
            [`${folder}/ic_launcher_round.png`, roundedBy(36), 48 * scale],
            [`${folder}/ic_launcher_foreground.png`, markOnly, 108 * scale],
        ];
    }),
];

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [path, svg, size] of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
        `<style>body { margin: 0 } svg { display: block }</style>${svg}`,
    );
    await page.screenshot({
        path: inProject(path),
        omitBackground: svg !== square,
    });
}
await browser.close();
await writeFile(inProject("assets/icons/favicon.svg"), rounded);

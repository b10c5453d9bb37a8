// Cuts the fonts down for the browser. Whole, they and the icon names weigh 2 MB.
import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const ICONS = "@react-native-vector-icons/material-design-icons";
const GLYPH_MAP = require.resolve(
    `${ICONS}/glyphmaps/MaterialDesignIcons.json`,
);

const LATIN = [
    [0x20, 0x24f],
    [0x2000, 0x2215],
];
const ARABIC = [[0x600, 0x6ff]];

// Poppins has no Arabic, so Tajawal also draws the Arabic names on an English screen.
const TEXT_FONTS = [
    { family: "Poppins-Regular", ranges: LATIN },
    { family: "Poppins-SemiBold", ranges: LATIN },
    { family: "Poppins-Bold", ranges: LATIN },
    {
        family: "Tajawal-Medium",
        ranges: [...LATIN, ...ARABIC],
        arabicOf: ["Poppins-Regular"],
    },
    {
        family: "Tajawal-Bold",
        ranges: [...LATIN, ...ARABIC],
        arabicOf: ["Poppins-SemiBold", "Poppins-Bold"],
    },
];

const codePoints = ranges =>
    ranges.flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_, index) => first + index),
    );

/** The icons whose names stand as whole strings in the app's source. */
const iconsUsedIn = folder => {
    const source = readdirSync(folder, { recursive: true })
        .filter(name => /(?<!\.test)\.jsx?$/.test(name))
        .map(name => readFileSync(path.join(folder, name), "utf8"))
        .join("\n");
    const strings = new Set(source.match(/(?<=")[a-z\d-]+(?=")/g));
    return Object.fromEntries(
        Object.entries(require(GLYPH_MAP)).filter(([name]) =>
            strings.has(name),
        ),
    );
};

const fontFace = (family, url, rule) =>
    `@font-face{font-family:"${family}";src:url(${url});${rule}}`;

export const trimmedFonts = ({ sourceFolder, fontFolder }) => {
    let icons, faces;
    return {
        name: "trimmed-fonts",
        enforce: "pre",

        async buildStart() {
            const emit = async (file, points) => {
                const text = String.fromCodePoint(...points);
                const source = await subsetFont(readFileSync(file), text, {
                    targetFormat: "woff2",
                });
                const name = `${path.parse(file).name}.woff2`;
                return `/${this.getFileName(this.emitFile({ type: "asset", name, source }))}`;
            };

            icons = iconsUsedIn(sourceFolder);
            const iconFont = require.resolve(
                `${ICONS}/fonts/MaterialDesignIcons.ttf`,
            );
            faces = [
                fontFace(
                    "MaterialDesignIcons",
                    await emit(iconFont, Object.values(icons)),
                    "font-display:block",
                ),
            ];
            for (const { family, ranges, arabicOf = [] } of TEXT_FONTS) {
                const url = await emit(
                    path.join(fontFolder, `${family}.ttf`),
                    codePoints(ranges),
                );
                faces.push(
                    fontFace(family, url, "font-display:swap"),
                    ...arabicOf.map(other =>
                        fontFace(
                            other,
                            url,
                            "font-display:swap;unicode-range:U+600-6FF",
                        ),
                    ),
                );
            }
        },

        load: {
            filter: { id: /MaterialDesignIcons\.json$/ },
            handler: () => JSON.stringify(icons),
        },

        transformIndexHtml: () => [
            { tag: "style", children: faces.join(""), injectTo: "head" },
        ],
    };
};

import { Platform, StyleSheet, Text } from "react-native";
import { colorOf, fonts, typeScale } from "../Config/theme";
import { textSides } from "../Device/direction";
import { useLanguage } from "./useLanguage";

const USUAL_WEIGHTS = { display: "bold", title: "bold", heading: "semibold" };
const MOST_SCALING = 2;
// A phone falls back on its own font for other scripts; a browser would use a serif.
const FALLBACK = Platform.OS === "web" ? ", sans-serif" : "";
const composed = new Map();

// A registered style is a class in the browser, which is far cheaper than an inline one.
const styleOf = (variant, fontFamily, tone, textAlign) => {
    const key = `${variant} ${fontFamily} ${tone} ${textAlign}`;
    if (!composed.has(key)) {
        const text = {
            ...typeScale[variant],
            fontFamily,
            color: colorOf(tone),
            textAlign,
        };
        composed.set(key, StyleSheet.create({ text }).text);
    }
    return composed.get(key);
};

const Txt = ({
    variant = "body",
    weight = USUAL_WEIGHTS[variant] ?? "regular",
    tone = "ink",
    align = "start",
    face,
    heading,
    style,
    ...props
}) => {
    const { language, direction } = useLanguage();
    const font = fonts[face ?? language][weight] + FALLBACK;
    const side = textSides(direction)[align] ?? align;
    return (
        <Text
            role={heading ? "heading" : undefined}
            aria-level={heading ? (heading === true ? 2 : heading) : undefined}
            maxFontSizeMultiplier={MOST_SCALING}
            {...props}
            style={[styleOf(variant, font, tone, side), style]}
        />
    );
};

export default Txt;

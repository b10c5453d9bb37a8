import { StyleSheet } from "react-native";
import { typeScale } from "../Config/theme";
import Txt from "./Txt";

const ROOMY_LENGTH = 12;
const BIDI_MARKS = /[\u2066-\u2069]/g;

/** A long figure is set smaller, down to the smallest type, before it has to wrap. */
const sizeFor = (text, variant) => {
    const digits = /[\d,.]+/.exec(text.replace(BIDI_MARKS, ""))?.[0] ?? "";
    if (digits.length <= ROOMY_LENGTH) return null;
    const fitted = (typeScale[variant].fontSize * ROOMY_LENGTH) / digits.length;
    return {
        fontSize: Math.max(typeScale.caption.fontSize, Math.floor(fitted)),
    };
};

/** A number that `useFormat` wrote. It is never cut short. */
const Figure = ({ variant = "body", style, children, ...props }) => (
    <Txt
        face="figures"
        weight="bold"
        variant={variant}
        {...props}
        style={[styles.figure, sizeFor(String(children), variant), style]}
    >
        {children}
    </Txt>
);

export default Figure;

const styles = StyleSheet.create({
    figure: { flexShrink: 1, maxWidth: "100%" },
});

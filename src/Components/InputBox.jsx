import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import {
    colors,
    fonts,
    layout,
    radius,
    space,
    tones,
    typeScale,
} from "../Config/theme";
import { directionProps, inputStart } from "../Device/direction";
import Icon from "./Icon";
import { useLanguage } from "./useLanguage";

/** The outlined box of a field. `children` sit at its end. */
const InputBox = ({
    icon,
    pill,
    ltr,
    isInvalid,
    onFocus,
    onBlur,
    style,
    children,
    ...input
}) => {
    const { language, direction } = useLanguage();
    const [isFocused, setFocused] = useState(false);
    return (
        <View
            style={[
                styles.box,
                pill && styles.pill,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            {icon ? (
                <Icon name={icon} tone={isFocused ? "blue" : "muted"} />
            ) : null}
            <TextInput
                placeholderTextColor={colors.muted}
                maxFontSizeMultiplier={2}
                aria-invalid={isInvalid}
                {...(ltr && directionProps("ltr"))}
                {...input}
                onFocus={event => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={event => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    input.multiline && styles.multiline,
                    {
                        fontFamily: fonts[language].regular,
                        textAlign: inputStart(direction),
                    },
                    style,
                ]}
            />
            {children}
        </View>
    );
};

export default InputBox;

const styles = StyleSheet.create({
    box: {
        minHeight: layout.field,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingStart: 12,
        paddingEnd: space.xxs,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
        borderRadius: radius.control,
        backgroundColor: colors.card,
    },
    pill: { borderRadius: radius.sheet, paddingStart: space.md },
    focused: {
        borderColor: colors.brand,
        boxShadow: `0 0 0 1px ${colors.brand}`,
    },
    invalid: { borderColor: tones.red.text },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: layout.field - 2,
        paddingVertical: space.sm,
        paddingHorizontal: space.xxs,
        marginEnd: space.sm,
        // Safari on a phone zooms in on a field with smaller text.
        fontSize: typeScale.subtitle.fontSize,
        color: colors.ink,
        // The box shows the focus.
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: { minHeight: 2 * layout.field, textAlignVertical: "top" },
});

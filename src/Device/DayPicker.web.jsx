import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isDay } from "../../core/days";
import Txt from "../Components/Txt";
import { colors, fonts, layout, radius, space } from "../Config/theme";

const INPUT = {
    boxSizing: "border-box",
    width: "100%",
    minHeight: layout.field,
    paddingInline: space.md,
    border: `1px solid ${colors.fieldBorder}`,
    borderRadius: radius.control,
    background: colors.card,
    color: colors.ink,
    font: `16px ${fonts.figures.regular}`,
};

const DayPicker = ({ label, value, min, max, onChange }) => {
    // A date being typed passes through ones that are incomplete or out of range.
    const [typed, setTyped] = useState(null);
    const change = ({ target }) => {
        setTyped(target.value);
        if (isDay(target.value) && target.validity.valid)
            onChange(target.value);
    };

    return (
        <View style={styles.field}>
            <Txt weight="semibold">{label}</Txt>
            <input
                type="date"
                aria-label={label}
                value={typed ?? value}
                min={min ?? undefined}
                max={max ?? undefined}
                onChange={change}
                onBlur={() => setTyped(null)}
                style={INPUT}
            />
        </View>
    );
};

export default DayPicker;

const styles = StyleSheet.create({ field: { gap: space.xs } });

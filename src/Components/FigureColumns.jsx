import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../Config/theme";
import Figure from "./Figure";
import Txt from "./Txt";

/** Labelled figures side by side. One that lacks room moves to a line of its own. */
const FigureColumns = ({ figures, onBrand }) => (
    <View style={styles.clip}>
        <View style={styles.row}>
            {figures.map(({ label, value, tone }) => (
                <View
                    key={label}
                    style={[styles.cell, onBrand && styles.cellOnBrand]}
                >
                    <Txt
                        variant="caption"
                        align="center"
                        tone={onBrand ? "white" : "muted"}
                    >
                        {label}
                    </Txt>
                    {isValidElement(value) ? (
                        value
                    ) : (
                        <Figure
                            variant={onBrand ? "heading" : "subtitle"}
                            align="center"
                            tone={onBrand ? "white" : tone}
                        >
                            {value}
                        </Figure>
                    )}
                </View>
            ))}
        </View>
    </View>
);

export default FigureColumns;

const styles = StyleSheet.create({
    // Every cell has a rule at its start, and that of a line's first is pushed out of sight.
    clip: { overflow: "hidden" },
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        rowGap: space.sm,
        marginStart: -1,
    },
    cell: {
        flexGrow: 1,
        maxWidth: "100%",
        alignItems: "center",
        gap: space.xxs,
        paddingHorizontal: space.sm,
        borderStartWidth: 1,
        borderStartColor: colors.rule,
    },
    cellOnBrand: { borderStartColor: colors.ruleOnBrand },
});

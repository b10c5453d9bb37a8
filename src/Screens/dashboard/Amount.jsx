import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import Money from "../../Components/Money";
import Txt from "../../Components/Txt";

/** An amount, red when negative, with its currency in small type after it. */
const Amount = ({ value, currency, style, ...money }) => (
    <View style={[styles.row, style]}>
        <Money
            value={value}
            currency={currency}
            tone={value < 0n ? "red" : "ink"}
            {...money}
        />
        <Txt face="figures" variant="caption" tone="muted">
            {currency}
        </Txt>
    </View>
);

export default Amount;

const styles = StyleSheet.create({
    row: {
        maxWidth: "100%",
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: space.xs,
    },
});

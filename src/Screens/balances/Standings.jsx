import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Money from "../../Components/Money";
import Txt from "../../Components/Txt";
import { space } from "../../Config/theme";

/** Balances side by side, each under its words. A `title` says which balance it is. */
const Standings = ({ standings, variant, onBrand }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            {standings.map(({ title, currency, words, size, tone, testID }) => (
                <View
                    key={title ?? currency}
                    testID={testID}
                    style={styles.column}
                >
                    {title ? (
                        <Txt variant="caption" weight="semibold">
                            {title}
                        </Txt>
                    ) : null}
                    <Txt variant="caption" tone={onBrand ? "white" : "muted"}>
                        {t(words, { currency })}
                    </Txt>
                    <Money
                        exact
                        code
                        value={size}
                        currency={currency}
                        variant={variant}
                        tone={onBrand ? "white" : tone}
                    />
                </View>
            ))}
        </View>
    );
};

export default Standings;

const styles = StyleSheet.create({
    // Columns are exact halves, so that they line up from card to card, unless one needs more.
    row: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
    column: { minWidth: "50%", maxWidth: "100%", paddingEnd: space.sm },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { balanceFieldsOf, SIDES } from "../../core/balances";
import { useActiveCompany } from "../Api/companies";
import { space } from "../Config/theme";
import { leftToRight } from "../Locales/bidi";
import { DASH } from "../Locales/format";
import Money from "./Money";
import Txt from "./Txt";

export const SIDE_TONES = { receivable: "green", payable: "red" };

/** What is owed each way, with a line per currency. One missing from `items` is unknown. */
const BalanceTotals = ({ items }) => {
    const { t, i18n } = useTranslation();
    const company = useActiveCompany();
    const lineOf = (side, { currency }) => {
        const value = items.find(item => item.currency === currency)?.[side];
        return value === undefined ? (
            <Txt key={currency} face="figures" tone="muted">
                {leftToRight(`${DASH} ${currency}`, i18n.dir())}
            </Txt>
        ) : (
            <Money
                key={currency}
                exact
                code
                value={value}
                currency={currency}
                tone={value === "0" ? "muted" : SIDE_TONES[side]}
            />
        );
    };
    return (
        <View style={styles.row}>
            {SIDES.map(side => (
                <View key={side} testID={`total-${side}`} style={styles.side}>
                    <Txt variant="caption" tone="muted">
                        {t(`balances.totals.${side}`)}
                    </Txt>
                    {balanceFieldsOf(company).map(field => lineOf(side, field))}
                </View>
            ))}
        </View>
    );
};

export default BalanceTotals;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
    side: {
        minWidth: "50%",
        maxWidth: "100%",
        gap: space.xxs,
        paddingEnd: space.sm,
    },
});

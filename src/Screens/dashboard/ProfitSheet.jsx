import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Divider from "../../Components/Divider";
import Money from "../../Components/Money";
import Notice from "../../Components/Notice";
import Sheet from "../../Components/Sheet";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import Amount from "./Amount";
import AmountRow from "../../Components/AmountRow";
import { useOpenOperations } from "./metrics";

const SIGNS = { sales: 1n, purchases: -1n, expenses: -1n };

const remainderOf = ({ sales, purchases, expenses }) =>
    sales - purchases - expenses;

const Breakdown = ({ currency, figures, onOpen }) => {
    const { t } = useTranslation();
    const remainder = remainderOf(figures);
    const money = (value, signed) => (
        <Money
            exact
            value={value}
            currency={currency}
            signed={signed}
            weight="semibold"
        />
    );
    return (
        <View testID={`profit-${currency}`}>
            <Txt heading={3} face="figures" weight="bold" tone="blue">
                {currency}
            </Txt>
            {Object.entries(SIGNS).map(([metric, sign]) => (
                <AmountRow
                    key={metric}
                    label={t(`dashboard.metrics.${metric}`)}
                    amount={money(sign * figures[metric])}
                    onPress={() => onOpen(metric, currency)}
                />
            ))}
            <Divider />
            {figures.profit === remainder ? null : (
                <>
                    <AmountRow
                        label={t("dashboard.profit.remainder")}
                        amount={money(remainder)}
                    />
                    <AmountRow
                        label={t("dashboard.profit.adjustment")}
                        amount={money(figures.profit - remainder, true)}
                    />
                    <Divider />
                </>
            )}
            <AmountRow
                strong
                label={t("dashboard.metrics.profit")}
                hint={figures.profitEstimated ? t("dashboard.estimated") : null}
                amount={
                    <Amount
                        exact
                        variant="subtitle"
                        value={figures.profit}
                        currency={currency}
                    />
                }
            />
        </View>
    );
};

const explanationsOf = (rows, storeId) => {
    const recorded = rows.map(row => row.now).filter(now => now.hasRecords);
    if (recorded.length === 0) return ["nothing"];
    if (storeId) return ["ofStore"];
    const isSent = now =>
        !now.profitEstimated || now.profit !== remainderOf(now);
    return [
        recorded.some(isSent) && "sent",
        recorded.some(now => now.profitEstimated) && "estimated",
    ].filter(Boolean);
};

const ProfitSheet = ({ visible, period, rows, storeId, onClose }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const openOperations = useOpenOperations();
    const known = rows.filter(row => row.now);
    const open = (metric, currency) => {
        onClose();
        openOperations(metric, period, { storeId, currency });
    };
    const explanation = explanationsOf(known, storeId)
        .map(name => t(`dashboard.profit.${name}`))
        .join(" ");
    return (
        <Sheet
            visible={visible}
            title={t("dashboard.profit.title")}
            onClose={onClose}
        >
            <Notice
                title={format.range(period.from, period.to)}
                text={
                    known.length > 0 ? explanation : t("dashboard.charts.empty")
                }
            />
            {known.map(({ currency, now }) => (
                <Breakdown
                    key={currency}
                    currency={currency}
                    figures={now}
                    onOpen={open}
                />
            ))}
        </Sheet>
    );
};

export default ProfitSheet;

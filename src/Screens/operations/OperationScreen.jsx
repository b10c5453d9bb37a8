import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOperation } from "../../Api/operations";
import AmountRow from "../../Components/AmountRow";
import Card from "../../Components/Card";
import Money from "../../Components/Money";
import PagedList from "../../Components/PagedList";
import { hasData } from "../../Components/QueryView";
import SectionTitle from "../../Components/SectionTitle";
import StackScreen from "../../Components/StackScreen";
import { useFormat } from "../../Components/useFormat";
import { useRefresh } from "../../Components/useRefresh";
import { space } from "../../Config/theme";
import IdentityCard from "./IdentityCard";

const NO_LINES = [];

const Line = ({ line, currency, onOpen }) => {
    const format = useFormat();
    const price = format.money(line.price, currency, { exact: true });
    return (
        <Card padded={false} style={styles.card} testID="line">
            <AmountRow
                strong
                label={line.name ?? line.materialId}
                hint={`${format.quantity(line.qty, line.unit)} × ${price}`}
                amount={<Money exact value={line.amount} currency={currency} />}
                onPress={
                    line.isListed ? () => onOpen(line.materialId) : undefined
                }
            />
        </Card>
    );
};

const Sums = ({ operation: { currency, total, remainder, paid, effects } }) => {
    const { t } = useTranslation();
    const row = (label, value, money) => (
        <AmountRow
            key={label + money?.currency}
            label={label}
            strong={money?.code}
            amount={
                <Money exact value={value} currency={currency} {...money} />
            }
        />
    );
    const moved = effects?.map(({ amount, currency: code }) => (
        <Money
            exact
            signed
            code
            key={code + amount}
            value={amount}
            currency={code}
            align="end"
        />
    ));
    return (
        <Card padded={false} style={styles.card}>
            {remainder === "0"
                ? null
                : row(t("operations.remainder"), remainder, { signed: true })}
            {row(t("common.total"), total, { code: true, tone: "blue" })}
            {paid === null ? null : row(t("operations.paid"), paid)}
            {moved?.length ? (
                <AmountRow label={t("operations.effects")} amount={moved} />
            ) : null}
        </Card>
    );
};

const OperationScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const query = useOperation(route.params.operationId);
    const operation = hasData(query) ? query.data : null;
    const lines = operation?.lines ?? NO_LINES;
    const renderLine = useCallback(
        ({ item }) => (
            <Line
                line={item}
                currency={operation.currency}
                onOpen={materialId =>
                    navigation.push("Material", { materialId })
                }
            />
        ),
        [operation, navigation],
    );
    const count = { count: lines.length, number: format.count(lines.length) };

    return (
        <StackScreen
            title={operation?.number ?? t("operations.one")}
            onRefresh={useRefresh()}
        >
            <PagedList
                list={query}
                rows={lines}
                keyExtractor={(line, index) => String(index)}
                renderItem={renderLine}
                header={
                    operation ? (
                        <>
                            <IdentityCard operation={operation} />
                            {lines.length > 0 ? (
                                <SectionTitle
                                    title={t("operations.lines", count)}
                                    style={styles.title}
                                />
                            ) : null}
                        </>
                    ) : null
                }
                footer={operation ? <Sums operation={operation} /> : null}
                {...(operation && { ListEmptyComponent: null })}
            />
        </StackScreen>
    );
};

export default OperationScreen;

const styles = StyleSheet.create({
    card: { paddingHorizontal: space.md, paddingVertical: space.xs },
    title: { marginTop: space.sm },
});

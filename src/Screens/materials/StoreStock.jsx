import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toUnits } from "../../../core/money";
import Figure from "../../Components/Figure";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import { lastingText } from "./SalesRate";
import StatePills from "./StatePills";
import StockFigures, { priceLines } from "./StockFigures";
import { storeName } from "./storeName";

const linesOf = (format, price, currency) =>
    priceLines(
        format,
        price === null ? [] : [{ currency, min: price, max: price }],
    );

const notesOf = (t, format, material, store, isCostHidden) => {
    const rate =
        material.stores.length > 1 &&
        material.sales?.stores.find(it => it.storeId === store.storeId);
    const hasBothPrices =
        store.purchasePrice !== null && store.salePrice !== null;
    return [
        store.name !== material.name &&
            t("materials.detail.namedHere", { name: store.name }),
        store.barcode &&
            !material.barcode &&
            `${t("materials.detail.barcode")} ${store.barcode}`,
        store.threshold !== null &&
            t("materials.minimumOf", {
                minimum: format.quantity(store.threshold),
            }),
        rate &&
            rate.sold !== "0" &&
            t(
                rate.daysLeft
                    ? "materials.detail.lastsHere"
                    : "materials.detail.soldHere",
                {
                    qty: format.quantity(rate.sold, store.unit),
                    time: lastingText(t, format, rate.daysLeft),
                },
            ),
        store.tracksStock &&
            toUnits(store.qty) < 0n &&
            t("materials.detail.belowZero"),
        !isCostHidden &&
            hasBothPrices &&
            store.margin === null &&
            t("materials.detail.noMargin"),
    ].filter(Boolean);
};

/** A material in one store. */
const StoreStock = ({ company, material, store, isCostHidden }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const margin = {
        label: t("materials.detail.margin"),
        tone:
            store.margin === null
                ? "ink"
                : toUnits(store.margin) < 0n
                  ? "red"
                  : "green",
        lines: linesOf(format, store.margin, store.currency).map(
            ({ figure }) => ({
                figure,
                note:
                    store.marginPercent &&
                    `(${format.percent(store.marginPercent)})`,
            }),
        ),
    };
    return (
        <View testID="store-stock" style={styles.block}>
            <View style={styles.words}>
                <View style={styles.head}>
                    <Txt
                        variant="subtitle"
                        weight="semibold"
                        style={styles.name}
                    >
                        {storeName(company, store.storeId)}
                    </Txt>
                    <Figure
                        variant="subtitle"
                        tone={store.states.includes("out") ? "red" : "ink"}
                    >
                        {format.quantity(store.qty, store.unit)}
                    </Figure>
                </View>
                <StatePills stock={store} />
                {notesOf(t, format, material, store, isCostHidden).map(note => (
                    <Txt key={note} variant="caption" tone="muted">
                        {note}
                    </Txt>
                ))}
            </View>
            <StockFigures
                columns={[
                    !isCostHidden && {
                        label: t("materials.purchasePrice"),
                        lines: linesOf(
                            format,
                            store.purchasePrice,
                            store.purchaseCurrency,
                        ),
                    },
                    {
                        label: t("materials.salePrice"),
                        lines: linesOf(format, store.salePrice, store.currency),
                        isKey: true,
                    },
                    !isCostHidden && margin,
                ]}
            />
        </View>
    );
};

export default StoreStock;

const styles = StyleSheet.create({
    block: { gap: space.sm, padding: space.sm, paddingTop: 12 },
    words: { gap: space.xs, paddingHorizontal: space.sm },
    head: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
    name: { flexShrink: 1 },
});

import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import MaterialFigures from "./MaterialFigures";
import StatePills from "./StatePills";
import { storeName } from "./storeName";

const NAMED_STORES = 3;

const whereText = (t, company, { stockedIn }) => {
    if (stockedIn.length === 0) return t("materials.inNoStore");
    const names = stockedIn
        .slice(0, NAMED_STORES)
        .map(id => storeName(company, id));
    if (stockedIn.length > NAMED_STORES) names.push("…");
    return t("materials.inStores", {
        count: stockedIn.length,
        stores: names.join(t("materials.separator")),
    });
};

/** The total can look healthy while one store is low, so the row says which. */
const lowTexts = (t, format, company, { lowStores, storeCount }) => {
    const texts = lowStores
        .slice(0, NAMED_STORES)
        .map(({ storeId, qty, unit, threshold }) =>
            t(storeCount > 1 ? "materials.lowIn" : "materials.minimumOf", {
                store: storeName(company, storeId),
                qty: format.quantity(qty, unit),
                minimum: format.quantity(threshold),
            }),
        );
    const more = lowStores.length - NAMED_STORES;
    return more > 0
        ? [...texts, t("materials.moreLow", { count: more })]
        : texts;
};

const MaterialCard = ({
    material,
    company,
    showsStores,
    showsExpiry,
    isCostHidden,
    onOpen,
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { nextExpiry, states } = material;
    const expiryTone = states.includes("expired")
        ? "red"
        : states.includes("expiring") && "purple";
    return (
        <Card
            testID="material-row"
            padded={false}
            onPress={() => onOpen(material.id)}
            style={styles.card}
        >
            <View style={styles.words}>
                <StatePills stock={material} />
                <Txt variant="subtitle" weight="semibold">
                    {material.name}
                </Txt>
                {showsStores && material.tracksStock ? (
                    <Txt variant="caption" tone="muted">
                        {whereText(t, company, material)}
                    </Txt>
                ) : null}
                {lowTexts(t, format, company, material).map((text, place) => (
                    <Txt key={place} variant="caption" tone="amber">
                        {text}
                    </Txt>
                ))}
                {nextExpiry && (expiryTone || showsExpiry) ? (
                    <Txt variant="caption" tone={expiryTone || "muted"}>
                        {t("materials.nextExpiry", {
                            date: format.day(nextExpiry),
                        })}
                    </Txt>
                ) : null}
            </View>
            <Divider />
            <MaterialFigures material={material} isCostHidden={isCostHidden} />
        </Card>
    );
};

export default memo(MaterialCard);

const styles = StyleSheet.create({
    card: { gap: space.sm, padding: space.sm, paddingTop: 12 },
    words: { gap: space.xs, paddingHorizontal: space.sm },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { daysBetween } from "../../../core/days";
import { PRICES } from "../../../core/materials";
import { toUnits } from "../../../core/money";
import Button from "../../Components/Button";
import Figure from "../../Components/Figure";
import Money from "../../Components/Money";
import Notice from "../../Components/Notice";
import Pill from "../../Components/Pill";
import RowGroup from "../../Components/RowGroup";
import { useFormat } from "../../Components/useFormat";
import DetailRow from "./DetailRow";
import Section from "./Section";
import { storeName } from "./storeName";

const SHOWN_AT_FIRST = 8;

/** Counted from the company's day on the device, so that a stored lot still ages offline. */
const ageOf = (t, format, lot, today) => {
    if (toUnits(lot.qty) <= 0n)
        return { tone: "grey", label: t("materials.detail.lotEmpty") };
    if (lot.expiry === null) return null;
    const days = daysBetween(today, lot.expiry);
    const count = Math.abs(days);
    const values = { count, number: format.count(count) };
    if (days < 0)
        return { tone: "red", label: t("materials.detail.expiredAgo", values) };
    return {
        tone: lot.state ? "purple" : "green",
        label: t(
            days === 0
                ? "materials.detail.lastDay"
                : "materials.detail.daysLeft",
            values,
        ),
    };
};

const Lot = ({ company, material, lot, kind }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const store = material.stores.find(it => it.storeId === lot.storeId);
    const age = ageOf(t, format, lot, company.today);
    return (
        <DetailRow
            testID="lot"
            title={
                lot.expiry
                    ? format.day(lot.expiry)
                    : t("materials.detail.noExpiry")
            }
            facts={[
                lot.number &&
                    t("materials.detail.lotNumber", { number: lot.number }),
                material.stores.length > 1 && storeName(company, lot.storeId),
            ]}
            pill={age && <Pill {...age} />}
        >
            <Figure>{format.quantity(lot.qty, store.unit)}</Figure>
            <Money
                code
                variant="caption"
                weight="regular"
                tone="muted"
                value={lot[`${kind}Value`]}
                currency={store[PRICES[kind].currency]}
            />
        </DetailRow>
    );
};

const Lots = ({ company, material, isCostHidden }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [showsAll, setShowsAll] = useState(false);
    const title = t("materials.detail.lots");
    if (material.lots.length === 0)
        return <Section title={title} hint={t("materials.detail.noLots")} />;

    // Lots that are used up come last, or old ones would hide those that matter.
    const isUsedUp = lot => toUnits(lot.qty) <= 0n;
    const lots = [
        ...material.lots.filter(lot => !isUsedUp(lot)),
        ...material.lots.filter(isUsedUp),
    ];
    const shown = showsAll ? lots : lots.slice(0, SHOWN_AT_FIRST);
    const isAtSale = isCostHidden || material.purchasePrices.length === 0;
    // A store with stock and no lots is also a gap, once other stores have some.
    const uneven = material.stores.filter(
        store => store.tracksStock && (store.lotTotal ?? "0") !== store.qty,
    );
    return (
        <Section
            title={title}
            hint={t(
                isAtSale
                    ? "materials.detail.lotsAtSale"
                    : "materials.detail.lotsAtPurchase",
            )}
        >
            {uneven.map(store => (
                <Notice
                    key={store.storeId}
                    tone="amber"
                    text={t("materials.detail.lotsDiffer", {
                        store: storeName(company, store.storeId),
                        lots: format.quantity(
                            store.lotTotal ?? "0",
                            store.unit,
                        ),
                        qty: format.quantity(store.qty, store.unit),
                    })}
                />
            ))}
            <RowGroup>
                {shown.map((lot, place) => (
                    <Lot
                        key={place}
                        company={company}
                        material={material}
                        lot={lot}
                        kind={isAtSale ? "sale" : "purchase"}
                    />
                ))}
            </RowGroup>
            {shown.length < lots.length ? (
                <Button
                    kind="plain"
                    label={t("materials.detail.moreLots", {
                        number: format.count(lots.length),
                    })}
                    onPress={() => setShowsAll(true)}
                />
            ) : null}
        </Section>
    );
};

export default Lots;

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { dashboardPeriod, DASHBOARD_PERIODS } from "../../../core/periods";
import Button from "../../Components/Button";
import Chips from "../../Components/Chips";
import Notice from "../../Components/Notice";
import Sheet from "../../Components/Sheet";
import Txt from "../../Components/Txt";
import { space } from "../../Config/theme";
import DayPicker from "../../Device/DayPicker";

const ANY = "";
const CUSTOM = "custom";

const Choice = ({ label, ...chips }) => (
    <View>
        <Txt weight="semibold">{label}</Txt>
        <Chips wrap label={label} {...chips} />
    </View>
);

const Dates = ({ company: { today, timeZone }, range, onChange }) => {
    const { t } = useTranslation();
    const { from, to } = range;
    const rangeOf = name => {
        if (name === ANY) return { from: undefined, to: undefined };
        if (name === CUSTOM) return { from: from ?? today, to: to ?? today };
        const period = dashboardPeriod(name, today, timeZone);
        return { from: period.from, to: period.to };
    };
    const names = [ANY, ...DASHBOARD_PERIODS, CUSTOM];
    const [chosen, setChosen] = useState(
        () =>
            names.find(
                name => rangeOf(name).from === from && rangeOf(name).to === to,
            ) ?? CUSTOM,
    );
    const custom = rangeOf(CUSTOM);
    return (
        <>
            <Choice
                label={t("operations.dates")}
                options={names.map(name => ({
                    value: name,
                    label: t(`operations.periods.${name || "any"}`),
                }))}
                value={chosen}
                onChange={name => {
                    setChosen(name);
                    onChange(rangeOf(name));
                }}
            />
            {chosen === CUSTOM
                ? ["from", "to"].map(end => (
                      <DayPicker
                          key={end}
                          label={t(`common.${end}`)}
                          value={custom[end]}
                          onChange={day => onChange({ ...custom, [end]: day })}
                      />
                  ))
                : null}
        </>
    );
};

const FilterForm = ({ company, filter, onApply }) => {
    const { t } = useTranslation();
    const [draft, setDraft] = useState(filter);
    const change = values => setDraft({ ...draft, ...values });
    const choiceOf = (name, label, anyLabel, options) =>
        options.length > 1 || filter[name] ? (
            <Choice
                label={label}
                options={[{ value: ANY, label: anyLabel }, ...options]}
                value={draft[name] ?? ANY}
                onChange={value => change({ [name]: value || undefined })}
            />
        ) : null;
    const isBackwards = draft.from > draft.to;
    return (
        <>
            <Dates company={company} range={draft} onChange={change} />
            {isBackwards ? (
                <Notice tone="red" text={t("common.rangeBackwards")} />
            ) : null}
            {choiceOf(
                "storeId",
                t("common.store"),
                t("common.allStores"),
                company.stores.map(({ id, name }) => ({
                    value: id,
                    label: name,
                })),
            )}
            {choiceOf(
                "currency",
                t("common.currency"),
                t("common.all"),
                company.currencies.map(code => ({ value: code, label: code })),
            )}
            <Button
                label={t("common.apply")}
                disabled={isBackwards}
                onPress={() => onApply(draft)}
                style={styles.apply}
            />
        </>
    );
};

/** The choices are a draft until Apply. */
const FilterSheet = ({ visible, onClose, ...form }) => {
    const { t } = useTranslation();
    return (
        <Sheet
            visible={visible}
            title={t("operations.filters")}
            onClose={onClose}
        >
            <FilterForm {...form} />
        </Sheet>
    );
};

export default FilterSheet;

const styles = StyleSheet.create({ apply: { marginTop: space.sm } });

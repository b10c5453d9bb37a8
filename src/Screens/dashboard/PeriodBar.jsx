import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays, earlier } from "../../../core/days";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import IconButton from "../../Components/IconButton";
import Sheet from "../../Components/Sheet";
import Touchable from "../../Components/Touchable";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { layout, space } from "../../Config/theme";
import DayPicker from "../../Device/DayPicker";

const Words = ({ title, hint }) => (
    <>
        <Txt weight="semibold" align="center">
            {title}
        </Txt>
        <Txt variant="caption" tone="muted" align="center">
            {hint}
        </Txt>
    </>
);

const DayForm = ({ day, min, max, onApply }) => {
    const { t } = useTranslation();
    const [draft, setDraft] = useState(day);
    return (
        <>
            <DayPicker
                label={t("dashboard.day")}
                value={draft}
                min={min}
                max={max}
                onChange={setDraft}
            />
            <Button label={t("common.apply")} onPress={() => onApply(draft)} />
        </>
    );
};

const DayStepper = ({ day, company: { today, firstDay }, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [isChoosing, setChoosing] = useState(false);
    const title = format.longDay(day);
    const hint =
        {
            [today]: t("dashboard.soFar"),
            [addDays(today, -1)]: t("common.yesterday"),
        }[day] ??
        t("dashboard.comparedWith", { dates: format.day(addDays(day, -1)) });
    return (
        <>
            <IconButton
                icon="chevron-left"
                label={t("dashboard.previousDay")}
                disabled={day <= firstDay}
                onPress={() => onChange(addDays(day, -1))}
            />
            <Touchable
                label={t("dashboard.chooseDayFrom", {
                    day: `${title}. ${hint}`,
                })}
                onPress={() => setChoosing(true)}
                style={styles.words}
            >
                <Words title={title} hint={hint} />
            </Touchable>
            <IconButton
                icon="chevron-right"
                label={t("dashboard.nextDay")}
                disabled={day >= today}
                onPress={() => onChange(addDays(day, 1))}
            />
            <Sheet
                visible={isChoosing}
                title={t("dashboard.chooseDay")}
                onClose={() => setChoosing(false)}
            >
                <DayForm
                    day={day}
                    min={earlier(firstDay, day)}
                    max={today}
                    onApply={chosen => {
                        setChoosing(false);
                        onChange(chosen);
                    }}
                />
            </Sheet>
        </>
    );
};

/** The dates on show and those they are compared with. A day can be stepped or picked. */
const PeriodBar = ({ company, period, onDayChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { name, from, to, before } = period;
    return (
        <Card testID="period" padded={false} style={styles.bar}>
            {name === "day" ? (
                <DayStepper day={to} company={company} onChange={onDayChange} />
            ) : (
                <View style={styles.words}>
                    <Words
                        title={format.range(from, to)}
                        hint={t("dashboard.comparedWith", {
                            dates: format.range(before.from, before.to),
                        })}
                    />
                </View>
            )}
        </Card>
    );
};

export default PeriodBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.xs,
    },
    words: {
        flex: 1,
        minHeight: layout.field,
        justifyContent: "center",
        paddingVertical: 6,
    },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import DayPicker from "../Device/DayPicker";
import Button from "./Button";
import Notice from "./Notice";
import Sheet from "./Sheet";

const RangeForm = ({ value, min, max, onApply }) => {
    const { t } = useTranslation();
    const [from, setFrom] = useState(value.from);
    const [to, setTo] = useState(value.to);
    return (
        <>
            <DayPicker
                label={t("common.from")}
                value={from}
                min={min}
                max={max}
                onChange={setFrom}
            />
            <DayPicker
                label={t("common.to")}
                value={to}
                min={min}
                max={max}
                onChange={setTo}
            />
            {from > to ? (
                <Notice tone="red" text={t("common.rangeBackwards")} />
            ) : null}
            <Button
                label={t("common.apply")}
                disabled={from > to}
                onPress={() => onApply({ from, to })}
            />
        </>
    );
};

/** The range is a draft until Apply, which also closes the sheet. */
const DateRangeSheet = ({ visible, title, onApply, onClose, ...range }) => {
    const { t } = useTranslation();
    return (
        <Sheet
            visible={visible}
            title={title ?? t("common.customRange")}
            onClose={onClose}
        >
            <RangeForm
                {...range}
                onApply={chosen => {
                    onClose();
                    onApply(chosen);
                }}
            />
        </Sheet>
    );
};

export default DateRangeSheet;

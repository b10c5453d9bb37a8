// The number fields of the alert forms. They take Arabic digits, and give what the server takes.
import { mixed } from "yup";
import { ALERT_SETTING_RANGES } from "../../../core/alerts";
import { isInRange, parseTyped, SCALE, toDecimal } from "../../../core/money";
import { formatQuantity } from "../../../core/moneyText";

/** The whole number that was typed for a setting, or null if it is not one in its range. */
export const readSetting = (name, typed) => {
    const { minimum, maximum } = ALERT_SETTING_RANGES[name];
    const units = parseTyped(String(typed));
    if (units === null || units % SCALE !== 0n) return null;
    const number = Number(units / SCALE);
    return number >= minimum && number <= maximum ? number : null;
};

export const settingField = name => {
    const [minimum, maximum] = Object.values(ALERT_SETTING_RANGES[name]).map(
        limit => formatQuantity(BigInt(limit) * SCALE),
    );
    return mixed()
        .transform(typed => readSetting(name, typed))
        .required({ key: "alerts.outOfRange", values: { minimum, maximum } });
};

const isAmount = units => units !== null && units >= 0n && isInRange(units);

/** Blank is null, which removes the value. */
export const optionalAmount = mixed()
    .nullable()
    .transform(typed => {
        if (typed.trim() === "") return null;
        const units = parseTyped(typed);
        return isAmount(units) ? toDecimal(units) : NaN;
    })
    .test("amount", "alerts.notAnAmount", value => !Number.isNaN(value));

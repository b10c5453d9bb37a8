import { toLatinDigits } from "../../core/digits";
import { DeviceError } from "./DeviceError";

// The desktop program's phone field is free text. It may hold a second number
// or an extension, whose digits would make the first a stranger's number.
const FIRST_NUMBER = /\+?[\s(]*\d[\d\s().\-\u2010-\u2015]*/;
const TEXT_DIRECTION = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** The tel: address of the first number in `phone`. */
export const dialAddress = phone => {
    const [written] =
        toLatinDigits(phone).replace(TEXT_DIRECTION, "").match(FIRST_NUMBER) ??
        [];
    if (!written) throw new DeviceError("unreadable");
    // In "+44 (0)20 ..." the zero is only for callers inside the country.
    const number = written.replace(/^(\+\d+\s*)\(0\)/, "$1");
    return `tel:${number.replace(/[^\d+]/g, "")}`;
};

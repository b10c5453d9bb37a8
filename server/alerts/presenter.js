// Stored alerts as notifications, worded for their reader.
import { ALERT_KINDS } from "../../core/alerts.js";
import { alertText } from "../../core/alertText.js";
import { toUnits } from "../../core/money.js";
import { formatExactAmount, formatQuantity } from "../../core/moneyText.js";
import { LANGUAGES } from "../../core/records.js";
import { companiesOfUser } from "../companies/memberView.js";
import { day, flag, integer, object, oneOf, text } from "../http/schemas.js";

export const kind = oneOf(ALERT_KINDS);

export const languageQuery = {
    language: {
        ...oneOf(LANGUAGES),
        description:
            "Of `text`. Otherwise Accept-Language decides, then the user's locale.",
    },
};

export const notification = object({
    id: text,
    userId: text,
    companyId: text,
    seq: integer,
    kind,
    refId: text,
    text,
    read: flag,
    resolved: flag,
    day,
    createdAt: text,
    params: {
        type: "object",
        additionalProperties: true,
        description:
            "`name`, then by kind `stores`, `lots`, or `partyKind` and `changes`.",
    },
});

export const NOTIFICATION_ID = /^([0-9a-z]+)-(\d{1,15})$/;

const plainFormat = language => {
    // In Arabic text, a name or a signed figure keeps its own direction only if isolated.
    const name = language === "ar" ? it => `\u2068${it}\u2069` : it => it;
    return {
        name,
        day: name,
        quantity: (value, unit) =>
            [formatQuantity(toUnits(value)), unit]
                .filter(Boolean)
                .map(name)
                .join(" "),
        money: (value, currency, { signed, code }) => {
            const units = typeof value === "bigint" ? value : toUnits(value);
            const sign = signed && units > 0n ? "+" : "";
            const amount = sign + formatExactAmount(units, currency);
            return name(code ? `${amount} ${currency}` : amount);
        },
    };
};

const languageOf = ({ query, headers, user }) =>
    [
        query.language,
        headers["accept-language"]?.slice(0, 2),
        user.locale,
        "en",
    ].find(it => LANGUAGES.includes(it));

/** Store names are looked up on reading, since a store can arrive or be renamed later. */
const withStoreNames = (params, stores) => {
    const named = place => ({
        ...place,
        storeName:
            stores.find(it => it.id === place.storeId)?.name ?? place.storeId,
    });
    return {
        ...params,
        stores: params.stores?.map(named),
        lots: params.lots?.map(named),
    };
};

/** The caller's `companies` (only `companyId`, if the query has one), and `present(row)`. */
export const openPresenter = async (db, request) => {
    const { user, query, server } = request;
    const companies = (
        await companiesOfUser(db, user.id, server.clock())
    ).filter(it => query.companyId === undefined || it.id === query.companyId);
    const language = languageOf(request);
    const format = plainFormat(language);
    const present = row => {
        const { today, stores } = companies.find(it => it.id === row.companyId);
        const alert = {
            ...row,
            id: `${row.companyId}-${row.seq}`,
            seq: Number(row.seq),
            read: Boolean(row.isRead),
            resolved: row.status === "resolved",
            params: withStoreNames(JSON.parse(row.params), stores),
        };
        return {
            ...alert,
            text: alertText(alert, { language, today, format }),
        };
    };
    return { companies, present };
};

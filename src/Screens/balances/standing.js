import { balanceFieldsOf, sideOf } from "../../../core/balances";
import { abs, toUnits } from "../../../core/money";
import { SIDE_TONES } from "../../Components/BalanceTotals";

/** A balance as it is shown: who owes whom in `words` (a locale key), and a size with no sign. */
export const standingOf = (kind, balance) => {
    const units = toUnits(balance);
    const side = sideOf(kind, units);
    return {
        side,
        words: `balances.standing.${side ?? (units === null ? "unknown" : "settled")}`,
        size: units === null ? null : abs(units),
        tone: SIDE_TONES[side] ?? "grey",
    };
};

/** A party's standing in each of the company's currencies. */
export const standingsOf = (company, party) =>
    balanceFieldsOf(company).map(({ currency, field }) => ({
        currency,
        ...standingOf(party.kind, party[field]),
    }));

/** The currency that a party's ledger opens in: the first with something owed. */
export const leadingCurrency = (company, party) =>
    standingsOf(company, party).find(it => it.side)?.currency ??
    company.currencyA;

export const lastPaymentText = (party, t, format) => {
    if (party.lastPaymentDay) {
        return t("balances.lastPayment", {
            day: format.day(party.lastPaymentDay),
        });
    }
    return party.owingSince
        ? t("balances.unpaidSince", { day: format.day(party.owingSince) })
        : t("balances.noPayment");
};

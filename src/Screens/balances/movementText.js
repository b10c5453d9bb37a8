import { abs, toUnits } from "../../../core/money";

const isInvoice = ({ type }) => type === "sale" || type === "purchase";

/** Why a movement is not its operation's total, or null where it is. */
export const movementNote = (row, currency, t, format) => {
    const size = value => abs(toUnits(value));
    if (row.totalCurrency === currency && size(row.total) === size(row.change))
        return null;
    const money = value =>
        format.money(size(value), row.totalCurrency, {
            exact: true,
            code: true,
        });
    return isInvoice(row) && toUnits(row.paid)
        ? t("balances.ledger.partlyPaid", {
              total: money(row.total),
              paid: money(row.paid),
          })
        : t("balances.ledger.operationTotal", { total: money(row.total) });
};

import { toCsv } from "../../../core/csv";
import { toUnits } from "../../../core/money";
import { shownStates } from "./StatePills";
import { storeName } from "./storeName";

const amount = field => row => toUnits(row[field]);
const text = field => row => row[field];
const unlessZero = field => row => toUnits(row[field]) || null;

const shortfallOf = row =>
    row.states.includes("low")
        ? toUnits(row.threshold) - toUnits(row.qty)
        : null;

/** The file of an exported list, with a line per material and store. */
export const listCsv = (
    { t, company, query, isCostHidden },
    { today, items },
) => {
    const stateOf = state => t(`materials.state.${state}`);
    const columns = [
        [t("materials.csv.name"), text("name")],
        [t("materials.csv.barcode"), text("barcode")],
        [t("materials.csv.id"), text("id")],
        [t("common.store"), row => storeName(company, row.storeId)],
        [t("materials.quantity"), amount("qty")],
        [t("materials.csv.unit"), text("unit")],
        [t("materials.csv.minimum"), amount("threshold")],
        [t("materials.csv.shortfall"), shortfallOf],
        ...(query.storeId
            ? []
            : [[t("materials.csv.listedQty"), amount("listedQty")]]),
        [
            t("materials.csv.states"),
            row => shownStates(row).map(stateOf).join(t("materials.separator")),
        ],
        ...(isCostHidden
            ? []
            : [
                  [t("materials.purchasePrice"), amount("purchasePrice")],
                  [
                      t("materials.csv.purchaseCurrency"),
                      text("purchaseCurrency"),
                  ],
                  [t("materials.csv.purchaseValue"), amount("purchaseValue")],
              ]),
        [t("materials.salePrice"), amount("salePrice")],
        [t("materials.csv.currency"), text("currency")],
        [t("materials.csv.saleValue"), amount("saleValue")],
        [t("materials.csv.nextExpiry"), text("nextExpiry")],
        [t("materials.csv.expiringQty"), unlessZero("expiringQty")],
        [t("materials.csv.expiredQty"), unlessZero("expiredQty")],
    ];
    const name = [
        t("tabs.materials"),
        query.status && stateOf(query.status),
        query.storeId && storeName(company, query.storeId),
        today,
    ];
    return {
        name: name.filter(Boolean).join(" "),
        text: toCsv([
            columns.map(([heading]) => heading),
            ...items.map(row => columns.map(([, cellOf]) => cellOf(row))),
        ]),
    };
};

import { useTranslation } from "react-i18next";
import { toUnits } from "../../../core/money";
import Card from "../../Components/Card";
import Notice from "../../Components/Notice";
import Txt from "../../Components/Txt";
import { standingOf } from "./standing";
import Standings from "./Standings";
import Strip from "./Strip";

export const openingKey = ({ broughtForward }) =>
    toUnits(broughtForward)
        ? "balances.ledger.broughtForward"
        : "balances.ledger.opening";

const endOf = (head, kind, end, title) => ({
    ...standingOf(kind, head[end]),
    currency: head.currency,
    testID: `ledger-${end}`,
    title,
});

/** A range's opening and closing. `hasLater` says that future-dated movements follow it. */
export const LedgerEnds = ({ head, kind, hasLater }) => {
    const { t } = useTranslation();
    if (head.closing === null) {
        return (
            <Notice
                text={t("balances.ledger.unknown", { currency: head.currency })}
            />
        );
    }
    const ends = ["opening", "closing"].map(end =>
        endOf(head, kind, end, t(`balances.ledger.${end}`)),
    );
    return (
        <Strip>
            <Standings standings={ends} />
            {hasLater ? (
                <Txt variant="caption" tone="amber">
                    {t("balances.ledger.hasLater")}
                </Txt>
            ) : null}
        </Strip>
    );
};

/** The line under the oldest movement. */
export const LedgerStart = ({ head, kind }) => {
    const { t } = useTranslation();
    const start = {
        ...endOf(head, kind, "opening", t(openingKey(head))),
        testID: "ledger-start",
    };
    const isNeeded = head.items.length > 0 || toUnits(head.broughtForward);
    return head.opening === null || !isNeeded ? null : (
        <Card stripe="grey">
            <Standings standings={[start]} />
            {toUnits(head.broughtForward) ? (
                <Txt variant="caption" tone="muted">
                    {t("balances.ledger.unexplained")}
                </Txt>
            ) : null}
        </Card>
    );
};

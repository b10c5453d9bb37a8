import { useTranslation } from "react-i18next";
import { BUCKETS } from "../../../core/ageing";
import { toUnits } from "../../../core/money";
import Money from "../../Components/Money";
import Txt from "../../Components/Txt";
import AmountRow from "../../Components/AmountRow";
import ShareBar from "../../Components/ShareBar";

const TONES = {
    upTo30: "teal",
    upTo60: "blue",
    upTo90: "amber",
    over90: "red",
    undated: "grey",
};

/** One debt by age. With `onOpen`, a bucket that holds something can be pressed. */
const Buckets = ({ ageing, onOpen }) => {
    const { t } = useTranslation();
    const { currency } = ageing;
    const total = toUnits(ageing.total);
    const shown = BUCKETS.filter(
        bucket => bucket !== "undated" || ageing.undated !== "0",
    );
    return (
        <>
            {shown.map(bucket => {
                const amount = toUnits(ageing[bucket]);
                return (
                    <AmountRow
                        key={bucket}
                        testID={`${ageing.side}-${bucket}`}
                        label={t(`balances.buckets.${bucket}`)}
                        hint={
                            bucket === "undated" && t("balances.ageing.undated")
                        }
                        amount={
                            <Money
                                exact
                                value={amount}
                                currency={currency}
                                tone={amount ? "ink" : "muted"}
                            />
                        }
                        onPress={
                            onOpen && amount > 0n && (() => onOpen(bucket))
                        }
                    >
                        <ShareBar
                            value={amount}
                            among={[total]}
                            tone={TONES[bucket]}
                        />
                    </AmountRow>
                );
            })}
            <AmountRow
                strong
                label={t("common.total")}
                amount={<Money exact code value={total} currency={currency} />}
            />
            <Txt variant="caption" tone="muted">
                {t("balances.ageing.assumption")}
            </Txt>
        </>
    );
};

export default Buckets;

import { useTranslation } from "react-i18next";
import Card from "../../Components/Card";
import StateView from "../../Components/StateView";
import Section from "../../Components/Section";
import Buckets from "./Buckets";
import { standingsOf } from "./standing";

const PartyAgeing = ({ company, party, currency }) => {
    const { t } = useTranslation();
    const ageing = party.ageing.find(it => it.currency === currency);
    if (ageing) {
        return (
            <Section
                title={t("balances.ageing.party")}
                hint={t(`balances.owedIn.${ageing.side}`, { currency })}
            >
                <Buckets ageing={ageing} />
            </Section>
        );
    }
    const isSettled = standingsOf(company, party).some(
        it => it.currency === currency && it.size === 0n,
    );
    return (
        <Card>
            {isSettled ? (
                <StateView
                    compact
                    icon="check"
                    tone="green"
                    title={t("balances.nothing.either", { currency })}
                />
            ) : (
                <StateView
                    compact
                    icon="help"
                    tone="grey"
                    title={t("balances.net.unknown", { currency })}
                />
            )}
        </Card>
    );
};

export default PartyAgeing;

import { useState } from "react";
import { useTranslation } from "react-i18next";
import SummaryCard from "../../Components/SummaryCard";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import WatchToggle from "../../Components/WatchToggle";
import PartyActions from "./PartyActions";
import { lastPaymentText, standingsOf } from "./standing";
import Standings from "./Standings";
import StatementSheet from "./StatementSheet";

const PartyHeader = ({ company, party, range }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [isSharing, setSharing] = useState(false);
    return (
        <>
            <SummaryCard>
                <Standings
                    onBrand
                    variant="heading"
                    standings={standingsOf(company, party)}
                />
                <Txt variant="caption" tone="white">
                    {lastPaymentText(party, t, format)}
                </Txt>
            </SummaryCard>
            <PartyActions
                company={company}
                party={party}
                onStatement={() => setSharing(true)}
            />
            <WatchToggle partyId={party.id} />
            <StatementSheet
                visible={isSharing}
                company={company}
                party={party}
                range={range}
                onClose={() => setSharing(false)}
            />
        </>
    );
};

export default PartyHeader;

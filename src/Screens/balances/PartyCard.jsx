import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { space } from "../../Config/theme";
import { lastPaymentText, standingsOf } from "./standing";
import Standings from "./Standings";

const stripeOf = standings => {
    const open = [
        ...new Set(standings.filter(it => it.side).map(it => it.tone)),
    ];
    return open.length > 1 ? "amber" : (open[0] ?? "grey");
};

const PartyCard = ({ company, party, onOpen }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const standings = standingsOf(company, party);
    return (
        <Card
            testID="party"
            stripe={stripeOf(standings)}
            onPress={() => onOpen(party)}
            style={styles.card}
        >
            <View style={styles.head}>
                <View style={styles.words}>
                    <Txt variant="subtitle" weight="semibold">
                        {party.name}
                    </Txt>
                    <Txt variant="caption" tone="muted">
                        {lastPaymentText(party, t, format)}
                    </Txt>
                </View>
                <Icon name="chevron-right" />
            </View>
            <Standings standings={standings} />
        </Card>
    );
};

export default memo(PartyCard);

const styles = StyleSheet.create({
    card: { gap: space.sm, paddingVertical: 12, paddingStart: 12 },
    head: { flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flex: 1 },
});

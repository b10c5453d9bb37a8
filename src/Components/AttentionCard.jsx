import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useActiveCompany } from "../Api/companies";
import { useMaterialTotals } from "../Api/materials";
import { useUnreadTotals } from "../Api/notifications";
import { layout, radius, space, tones } from "../Config/theme";
import Card from "./Card";
import Figure from "./Figure";
import Icon from "./Icon";
import Notice from "./Notice";
import QueryView from "./QueryView";
import SectionTitle from "./SectionTitle";
import Touchable from "./Touchable";
import Txt from "./Txt";
import { useFormat } from "./useFormat";
import { useOpenTab } from "./useOpenTab";

const stock = (status, icon, tone) => ({
    name: status,
    icon,
    tone,
    opens: ["Materials", { status }],
});

const CONCERNS = [
    stock("low", "package-variant", "amber"),
    stock("out", "package-variant-remove", "red"),
    stock("expiring", "calendar-clock", "amber"),
    stock("expired", "calendar-remove", "red"),
    {
        name: "balances",
        icon: "swap-vertical",
        tone: "purple",
        opens: ["Alerts", { kind: "balance_change" }],
    },
];

const Concern = ({ name, icon, tone, opens, count }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const openTab = useOpenTab();
    return (
        <Touchable
            testID={`attention-${name}`}
            onPress={() => openTab(...opens)}
            style={[styles.concern, { backgroundColor: tones[tone].tint }]}
        >
            <Icon name={icon} size={24} tone={tone} />
            <View style={styles.words}>
                <Figure variant="heading" weight="bold" tone={tone}>
                    {format.count(count)}
                </Figure>
                <Txt variant="caption" tone={tone}>
                    {t(`alerts.attention.${name}`)}
                </Txt>
            </View>
        </Touchable>
    );
};

const Concerns = ({ counts }) => {
    const { t } = useTranslation();
    const present = CONCERNS.filter(({ name }) => counts[name] > 0);
    if (present.length === 0)
        return <Notice tone="green" text={t("alerts.attention.none")} />;
    return (
        <View style={styles.grid}>
            {present.map(concern => (
                <Concern
                    key={concern.name}
                    {...concern}
                    count={counts[concern.name]}
                />
            ))}
        </View>
    );
};

const AttentionCard = () => {
    const { t } = useTranslation();
    const company = useActiveCompany();
    const totals = useMaterialTotals();
    const balances =
        useUnreadTotals().find(
            ({ companyId, kind }) =>
                companyId === company.id && kind === "balance_change",
        )?.count ?? 0;
    // With no materials synced, "all is well" would be a guess.
    if (totals.data?.counts.all === 0 && balances === 0) return null;
    return (
        <Card style={styles.card}>
            <SectionTitle title={t("alerts.attention.title")} />
            <QueryView compact notice={false} query={totals}>
                {({ counts }) => <Concerns counts={{ ...counts, balances }} />}
            </QueryView>
        </Card>
    );
};

export default AttentionCard;

const styles = StyleSheet.create({
    card: { gap: 12 },
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    concern: {
        flexGrow: 1,
        flexBasis: 120,
        minHeight: layout.header,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: 12,
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
    words: { flex: 1, alignItems: "flex-start" },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import IconTile from "../../Components/IconTile";
import Pill from "../../Components/Pill";
import Txt from "../../Components/Txt";
import { space } from "../../Config/theme";

/** One line of the list: an alert, or a group of them. */
const EntryCard = ({
    look,
    title,
    details,
    lines,
    isUnread,
    isResolved,
    ...card
}) => {
    const { t } = useTranslation();
    return (
        <Card {...card} style={styles.card}>
            <IconTile icon={look.icon} tone={look.tone} gradient={isUnread} />
            <View style={styles.words}>
                <View style={styles.heading}>
                    <Txt
                        weight={isUnread ? "bold" : "regular"}
                        style={styles.title}
                    >
                        {title}
                    </Txt>
                    {isUnread ? (
                        <Pill label={t("alerts.unread")} />
                    ) : (
                        <Icon name="chevron-right" />
                    )}
                </View>
                {lines.map((line, index) => (
                    <Txt key={index} tone={isResolved ? "muted" : "ink"}>
                        {line}
                    </Txt>
                ))}
                <Txt variant="caption" tone="muted">
                    <Txt variant="caption" weight="semibold" tone={look.tone}>
                        {t(look.label)}
                    </Txt>
                    {["", ...details.filter(Boolean)].join(" · ")}
                </Txt>
            </View>
        </Card>
    );
};

export default EntryCard;

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "flex-start",
        gap: 12,
        padding: 12,
    },
    words: { flex: 1, gap: space.xs },
    heading: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
    title: { flex: 1 },
});

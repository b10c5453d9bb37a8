import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Txt from "../../Components/Txt";
import { useFormat } from "../../Components/useFormat";
import { colors, radius, shadow, space, tones } from "../../Config/theme";
import Attachments from "./Attachments";

/** One bubble. Those of the reader's own side stand at the end of the line. */
const Message = ({
    author,
    isOurs,
    subject,
    text,
    attachments,
    createdAt,
    children,
}) => {
    const format = useFormat();
    return (
        <View
            testID="message"
            style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}
        >
            <View style={styles.head}>
                <Txt
                    variant="caption"
                    weight="semibold"
                    tone={isOurs ? "blue" : "green"}
                    style={styles.author}
                >
                    {author}
                </Txt>
                <Txt variant="caption" tone="muted">
                    {format.dateTime(createdAt)}
                </Txt>
            </View>
            {subject ? (
                <Txt selectable weight="semibold">
                    {subject}
                </Txt>
            ) : null}
            {text ? <Txt selectable>{text}</Txt> : null}
            <Attachments items={attachments} />
            {children}
        </View>
    );
};

export default memo(Message);

const styles = StyleSheet.create({
    bubble: {
        maxWidth: "90%",
        gap: 6,
        padding: 12,
        borderRadius: radius.feature,
        ...shadow.card,
    },
    ours: {
        alignSelf: "flex-end",
        borderBottomEndRadius: space.xs,
        backgroundColor: tones.blue.tint,
    },
    theirs: {
        alignSelf: "flex-start",
        borderBottomStartRadius: space.xs,
        backgroundColor: colors.card,
    },
    head: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.md,
    },
    author: { flexShrink: 1 },
});

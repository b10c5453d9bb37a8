import { StyleSheet, View } from "react-native";
import { layout, space } from "../Config/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";
import Txt from "./Txt";

const ListRow = ({
    icon,
    tone,
    title,
    hint,
    end,
    onPress,
    style,
    ...props
}) => {
    const Frame = onPress ? Touchable : View;
    return (
        <Frame
            {...props}
            {...(onPress && { onPress })}
            style={[styles.row, style]}
        >
            {icon ? <IconTile icon={icon} tone={tone} /> : null}
            <View style={styles.words}>
                <Txt weight="semibold">{title}</Txt>
                {hint ? (
                    <Txt variant="caption" tone="muted">
                        {hint}
                    </Txt>
                ) : null}
            </View>
            {end ?? (onPress ? <Icon name="chevron-right" /> : null)}
        </Frame>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    row: {
        minHeight: layout.header,
        flexDirection: "row",
        alignItems: "center",
        gap: 12,
        paddingHorizontal: space.md,
        paddingVertical: 12,
    },
    words: { flex: 1, gap: space.xxs },
});

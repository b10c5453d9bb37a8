import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import Clip from "./Clip";
import Photo from "./Photo";

/** Thumbnails, then players. With `onRemove` each has a button for that. */
const Attachments = ({ items, onRemove }) => {
    if (items.length === 0) return null;
    const ofKind = (kind, Part) =>
        items
            .filter(item => item.kind === kind)
            .map((item, index) => (
                <Part
                    key={item.id ?? item.uri}
                    file={item}
                    number={index + 1}
                    onRemove={onRemove && (() => onRemove(item))}
                />
            ));
    return (
        <View style={styles.attachments}>
            {ofKind("image", Photo)}
            {ofKind("audio", Clip)}
        </View>
    );
};

export default Attachments;

const styles = StyleSheet.create({
    attachments: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-start",
        gap: space.sm,
    },
});

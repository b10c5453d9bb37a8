import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAttachmentUri } from "../../Api/tickets";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import Overlay from "../../Components/Overlay";
import Touchable from "../../Components/Touchable";
import { colors, layout, radius, space } from "../../Config/theme";

const SIDE = 96;

const Viewer = ({ uri, label, onClose }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    return (
        <Overlay visible label={label} onClose={onClose}>
            <View
                style={[
                    styles.viewer,
                    { paddingTop: top, paddingBottom: bottom },
                ]}
            >
                <IconButton
                    icon="close"
                    tone="white"
                    label={t("common.close")}
                    onPress={onClose}
                    style={styles.close}
                />
                <Image
                    source={{ uri }}
                    aria-label={label}
                    resizeMode="contain"
                    style={styles.fill}
                />
            </View>
        </Overlay>
    );
};

const Photo = ({ file, number, onRemove }) => {
    const { t } = useTranslation();
    const { data: uri, isFetching, refetch } = useAttachmentUri(file);
    const [isOpen, setOpen] = useState(false);
    const label = t("support.photo.name", { number });
    const hasFailed = !uri && !isFetching;
    return (
        <View>
            <Touchable
                label={
                    hasFailed ? t("support.photo.notLoaded", { number }) : label
                }
                onPress={() => (uri ? setOpen(true) : refetch())}
                style={styles.thumbnail}
            >
                {uri ? (
                    <Image
                        source={{ uri }}
                        resizeMethod="resize"
                        style={StyleSheet.absoluteFill}
                    />
                ) : null}
                {!uri && isFetching ? (
                    <ActivityIndicator aria-hidden color={colors.brand} />
                ) : null}
                {hasFailed ? (
                    <Icon name="image-refresh-outline" size={32} />
                ) : null}
            </Touchable>
            {onRemove ? (
                <Touchable
                    label={t("support.photo.remove", { number })}
                    onPress={onRemove}
                    style={styles.remove}
                >
                    <View style={styles.disc}>
                        <Icon name="close" size={16} tone="white" />
                    </View>
                </Touchable>
            ) : null}
            {isOpen && uri ? (
                <Viewer
                    uri={uri}
                    label={label}
                    onClose={() => setOpen(false)}
                />
            ) : null}
        </View>
    );
};

export default Photo;

const styles = StyleSheet.create({
    thumbnail: {
        width: SIDE,
        height: SIDE,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderWidth: 1,
        borderColor: colors.rule,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
    remove: {
        position: "absolute",
        top: 0,
        end: 0,
        width: layout.target,
        height: layout.target,
        alignItems: "flex-end",
        padding: space.xs,
    },
    disc: {
        padding: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.ink,
    },
    viewer: { flex: 1, width: "100%", backgroundColor: colors.ink },
    close: { alignSelf: "flex-end", margin: space.xs },
    fill: { flex: 1 },
});

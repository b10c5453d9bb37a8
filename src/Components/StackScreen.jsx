import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import IconButton from "./IconButton";
import ScreenFrame from "./ScreenFrame";
import Txt from "./Txt";

const StackScreen = ({ title, subtitle, root, ...frame }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const lead = (
        <>
            {root ? null : (
                <IconButton
                    icon="arrow-left"
                    tone="white"
                    label={t("common.back")}
                    onPress={() => navigation.goBack()}
                />
            )}
            <View style={[styles.words, root && styles.alone]}>
                <Txt
                    heading={1}
                    variant="heading"
                    tone="white"
                    numberOfLines={2}
                >
                    {title}
                </Txt>
                {subtitle ? (
                    <Txt variant="caption" tone="white" numberOfLines={2}>
                        {subtitle}
                    </Txt>
                ) : null}
            </View>
        </>
    );
    return <ScreenFrame {...frame} title={title} lead={lead} hasGear={root} />;
};

export default StackScreen;

const styles = StyleSheet.create({
    words: { flex: 1, padding: space.xs },
    alone: { paddingStart: 12 },
});

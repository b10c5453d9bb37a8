import {
    KeyboardAvoidingView,
    Modal,
    Pressable,
    StyleSheet,
    View,
} from "react-native";
import { colors } from "../Config/theme";
import { directionProps } from "../Device/direction";
import { useLanguage } from "./useLanguage";

/** A dimmed window over the app. A tap outside, Escape or Android's Back closes it. */
const Overlay = ({ visible, label, onClose, style, children }) => {
    const { direction } = useLanguage();
    if (!visible) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            supportedOrientations={["portrait", "landscape"]}
            aria-label={label}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View
                    {...directionProps(direction)}
                    style={[styles.window, style]}
                >
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={onClose}
                        style={StyleSheet.absoluteFill}
                    />
                    {children}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
};

export default Overlay;

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    window: { flex: 1, alignItems: "center" },
});

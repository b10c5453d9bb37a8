import { Pressable, StyleSheet } from "react-native";

const Touchable = ({ label, disabled, style, ...props }) => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        {...props}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            disabled && styles.disabled,
        ]}
    />
);

export default Touchable;

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});

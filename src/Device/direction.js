import { I18nManager } from "react-native";
import RNRestart from "react-native-restart";

/** A phone takes its layout direction at launch. */
export const needsRestartFor = direction =>
    I18nManager.isRTL !== (direction === "rtl");

/** Sets the direction of the next launch, whatever the phone's own language is. */
export const applyDirection = direction => {
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");
};

export const restart = () => RNRestart.restart();

/** React Native swaps left and right by itself in a right-to-left layout. */
export const textSides = () => ({ start: "left", end: "right" });

/** The same for a TextInput, whose sides it does not swap. */
export const inputStart = () => (I18nManager.isRTL ? "right" : "left");

/** Props for a view at the root of a window. */
export const directionProps = () => null;

import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../Config/theme";
import Txt from "./Txt";

const MOST = 99;

export const badgeText = count => (count > MOST ? `${MOST}+` : String(count));

/** A count on the corner of an icon. The control's own label should say it too. */
const Badge = ({ count, style }) => (
    <View aria-hidden style={[styles.badge, style]}>
        <Txt
            variant="caption"
            face="figures"
            weight="semibold"
            tone="white"
            allowFontScaling={false}
        >
            {badgeText(count)}
        </Txt>
    </View>
);

export default Badge;

const styles = StyleSheet.create({
    badge: {
        position: "absolute",
        minWidth: 18,
        height: 18,
        paddingHorizontal: space.xs,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        backgroundColor: tones.red.text,
    },
});

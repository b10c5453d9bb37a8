import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import CompanyPicker from "./CompanyPicker";
import ScreenFrame from "./ScreenFrame";
import Txt from "./Txt";

const TabScreen = ({ title, ...frame }) => (
    <ScreenFrame
        {...frame}
        title={title}
        hasGear
        hasTabBar
        lead={
            <View style={styles.lead}>
                <Txt
                    heading={1}
                    variant="caption"
                    tone="white"
                    numberOfLines={1}
                    style={styles.title}
                >
                    {title}
                </Txt>
                <CompanyPicker />
            </View>
        }
    />
);

export default TabScreen;

const styles = StyleSheet.create({
    lead: {
        flex: 1,
        alignItems: "flex-start",
        paddingStart: 12,
        paddingVertical: 6,
    },
    // The picker's touch target reaches up over this line.
    title: { marginBottom: -space.md },
});

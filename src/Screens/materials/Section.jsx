import { StyleSheet, View } from "react-native";
import SectionTitle from "../../Components/SectionTitle";
import { space } from "../../Config/theme";

const Section = ({ children, ...title }) => (
    <View style={styles.section}>
        <SectionTitle {...title} />
        {children}
    </View>
);

export default Section;

const styles = StyleSheet.create({
    section: { gap: space.sm },
});

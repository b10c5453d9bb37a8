import { StyleSheet } from "react-native";
import { gradients, radius, space } from "../Config/theme";
import Gradient from "../Device/Gradient";
import FigureColumns from "./FigureColumns";
import Txt from "./Txt";

const SummaryCard = ({ title, figures, style, children }) => (
    <Gradient colors={gradients.behindText} style={[styles.card, style]}>
        {title ? (
            <Txt heading weight="semibold" tone="white">
                {title}
            </Txt>
        ) : null}
        {figures ? <FigureColumns figures={figures} onBrand /> : null}
        {children}
    </Gradient>
);

export default SummaryCard;

const styles = StyleSheet.create({
    card: { gap: 12, padding: space.md, borderRadius: radius.feature },
});

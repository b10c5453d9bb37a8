import { View } from "react-native";

const Gradient = ({ colors, style, ...props }) => (
    <View
        {...props}
        style={[
            style,
            {
                backgroundImage: `linear-gradient(135deg, ${colors.join(", ")})`,
            },
        ]}
    />
);

export default Gradient;

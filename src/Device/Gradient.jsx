import LinearGradient from "react-native-linear-gradient";

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A view with a diagonal gradient of `colors` behind it. */
const Gradient = props => <LinearGradient start={START} end={END} {...props} />;

export default Gradient;

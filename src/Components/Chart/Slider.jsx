import { Platform, View } from "react-native";
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    useTapGesture,
} from "react-native-gesture-handler";

const SIDEWAYS = [-6, 6];
const UPRIGHT = [-12, 12];
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEPS = {
    increment: 1,
    decrement: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    ArrowLeft: -1,
    ArrowDown: -1,
    End: Infinity,
    Home: -Infinity,
};

/** Chooses one of `count` places by dragging, tapping, arrow keys or a screen reader. */
const Slider = ({
    label,
    valueText,
    index,
    count,
    indexAt,
    onChange,
    ...view
}) => {
    const point = ({ x }) => onChange(indexAt(x));
    const step = name =>
        onChange(Math.max(0, Math.min(count - 1, index + STEPS[name])));
    // A finger that moves up or down first is left to the page's scroll.
    const drag = usePanGesture({
        activeOffsetX: SIDEWAYS,
        failOffsetY: UPRIGHT,
        onActivate: point,
        onUpdate: point,
    });
    const tap = useTapGesture({ maxDistance: UPRIGHT[1], onActivate: point });

    const stepping =
        Platform.OS === "web"
            ? {
                  role: "slider",
                  tabIndex: 0,
                  "aria-valuemin": 0,
                  "aria-valuemax": count - 1,
                  "aria-valuenow": index,
                  onKeyDown: event => {
                      if (!STEPS[event.key]) return;
                      event.preventDefault();
                      step(event.key);
                  },
              }
            : {
                  accessible: true,
                  accessibilityRole: "adjustable",
                  accessibilityActions: ACTIONS,
                  onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
                      STEPS[actionName] && step(actionName),
              };

    return (
        <GestureDetector
            gesture={useCompetingGestures(drag, tap)}
            touchAction="pan-y"
        >
            <View
                collapsable={false}
                aria-label={label}
                aria-valuetext={valueText}
                {...stepping}
                {...view}
            />
        </GestureDetector>
    );
};

export default Slider;

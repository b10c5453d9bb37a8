import { fireEvent, screen } from "@testing-library/react-native";
import { toUnits } from "../../../core/money";
import { renderPart } from "../../testing/render";
import Chart from "./Chart";

const DATES = ["2026-03-07", "2026-03-08", "2026-03-09", "2026-03-10"];
const SERIES = [
    {
        label: "Sales",
        tone: "blue",
        values: ["-5.125", null, "1200", null].map(toUnits),
    },
];

it("steps a screen reader through the values without redrawing the marks", async () => {
    const Marks = jest.fn(() => null);
    await renderPart(
        <Chart
            label="Sales per day"
            dates={DATES}
            currency="USD"
            series={SERIES}
            Marks={Marks}
        />,
    );
    const slider = () =>
        screen.getByRole("adjustable", { name: "Sales per day" });
    const step = actionName =>
        fireEvent(slider(), "accessibilityAction", {
            nativeEvent: { actionName },
        });
    const expectValue = text =>
        expect(slider()).toHaveAccessibilityValue({ text });
    fireEvent(slider(), "layout", { nativeEvent: { layout: { width: 300 } } });

    expectValue("Monday, 9 March 2026. Sales: 1,200.00 USD");
    step("decrement");
    expectValue("Sunday, 8 March 2026. Sales: No data");
    step("decrement");
    step("decrement");
    expectValue("Saturday, 7 March 2026. Sales: -5.125 USD");
    expect(Marks).toHaveBeenCalledTimes(1);
});

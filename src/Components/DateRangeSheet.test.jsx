import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderPart } from "../testing/render";
import DateRangeSheet from "./DateRangeSheet";

const onApply = jest.fn();

const pickerFor = label => {
    if (Platform.OS === "ios") return screen.getByLabelText(label).props;
    fireEvent.press(screen.getByText(label));
    return DateTimePickerAndroid.open.mock.lastCall[0];
};

const pick = (label, date) => {
    const { onValueChange } = pickerFor(label);
    act(() => onValueChange({ nativeEvent: {} }, date));
};

beforeEach(async () => {
    onApply.mockClear();
    const value = { from: "2026-03-01", to: "2026-03-10" };
    await renderPart(
        <DateRangeSheet
            visible
            value={value}
            onApply={onApply}
            onClose={jest.fn()}
        />,
    );
});

test("applies the days that the phone's picker shows, at any hour of them", () => {
    expect(pickerFor("From").value.getDate()).toBe(1);
    pick("From", new Date(2026, 1, 3, 0, 5));
    pick("To", new Date(2026, 1, 28, 23, 55));
    expect(onApply).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole("button", { name: "Apply" }));

    expect(onApply).toHaveBeenCalledWith({
        from: "2026-02-03",
        to: "2026-02-28",
    });
});

test("refuses a range that runs backwards", () => {
    pick("To", new Date(2026, 1, 28));

    expect(
        screen.getByText("The first day must not be after the last."),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});

import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { report } from "../Device/crashReports";
import { fakeApi } from "../testing/fakeApi";
import { renderPart } from "../testing/render";
import Guarded from "./Guarded";

jest.mock("../Device/crashReports");

const Figures = () => <Text>Figures</Text>;

test("a screen that crashes is reported, and offers a way back and another try", async () => {
    const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
    let fault = new Error("Broken");
    const Fragile = () => {
        if (fault) throw fault;
        return <Figures />;
    };
    await renderPart(<Guarded screen={{ component: Fragile }} />);
    quiet.mockRestore();

    expect(report).toHaveBeenCalledWith(fault);
    expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();

    fault = null;
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(screen.getByText("Figures")).toBeOnTheScreen();
});

test.each([
    [true, "No company linked yet"],
    [false, "Figures"],
])(
    "with no company and needsCompany %s, it shows '%s'",
    async (needsCompany, text) => {
        fakeApi.state.companies = [];
        await renderPart(
            <Guarded screen={{ component: Figures, needsCompany }} />,
        );

        expect(screen.getByText(text)).toBeOnTheScreen();
    },
);

import { fireEvent, screen } from "@testing-library/react-native";
import { CUSTOMER_CODE, fakeCompany } from "../testing/fake/base";
import { fakeApi } from "../testing/fakeApi";
import { renderPart } from "../testing/render";
import CompanyPicker from "./CompanyPicker";

const press = (name, role = "button") =>
    fireEvent.press(screen.getByRole(role, { name }));

const openPicker = async () => {
    await renderPart(<CompanyPicker />);
    fireEvent.press(screen.getByRole("button"));
};

const link = code => {
    fireEvent.changeText(screen.getByLabelText("Customer code"), code);
    press("Link company");
};

test("with no company it asks for the customer code, and explains a wrong one", async () => {
    fakeApi.state.companies = [];
    await openPicker();
    expect(screen.getByText("No company linked yet")).toBeOnTheScreen();

    link("WRONG");
    expect(await screen.findByRole("alert")).toHaveTextContent(
        /No company has that customer code/,
    );

    link(CUSTOMER_CODE);
    expect(
        await screen.findByRole("button", { name: /Company: Amman Pharmacy/ }),
    ).toBeOnTheScreen();
});

test("links another company and makes it the active one", async () => {
    await openPicker();
    press("Link another company");
    link(CUSTOMER_CODE);

    fireEvent.press(
        await screen.findByRole("button", { name: /Company: Amman Pharmacy/ }),
    );
    expect(screen.getAllByRole("radio")).toHaveLength(2);
});

test("searches a long list as materials are searched, and switches company", async () => {
    const names = [..."ABCDEFG", "صيدلية الأمل"];
    fakeApi.state.companies = names.map(name =>
        fakeCompany({ id: name, name }),
    );
    await openPicker();

    fireEvent.changeText(screen.getByLabelText("Search"), "الامل صيدليه");
    fireEvent.press(screen.getByRole("radio"));

    expect(
        await screen.findByRole("button", { name: /Company: .صيدلية الأمل/ }),
    ).toBeOnTheScreen();
});

import { screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "../Api/queryClient";
import { report } from "../Device/crashReports";
import i18n from "../Locales";
import { TODAY } from "../testing/fake/base";
import { TICKET_ID } from "../testing/fake/support";
import { fakeApi } from "../testing/fakeApi";
import { renderApp } from "../testing/render";
import { screensFor, TABS } from "./areas";

jest.mock("../Device/crashReports");

const PARAMS = {
    companyId: "c1",
    day: TODAY,
    entryId: "unknown",
    kind: "low_stock",
    materialId: "m1",
    operationId: "o1",
    partyId: "p1",
    status: "active",
    ticketId: TICKET_ID,
};

const casesFor = (role, screens) =>
    screens.map(({ name, path }) => ({
        role,
        name,
        path: `/${path.replace(/:(\w+)/g, (_match, param) => PARAMS[param])}`,
    }));

const SCREENS = [
    ...casesFor("customer", [...TABS, ...screensFor("customer")]),
    ...casesFor("agent", screensFor("agent")),
];

const settle = () =>
    waitFor(() => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.queryAllByText(i18n.t("state.loading")).length).toBe(0);
    });

beforeEach(() => report.mockClear());

describe.each(["en", "ar"])("in %s", language => {
    test.each(SCREENS)("$name opens for the $role", async ({ role, path }) => {
        await renderApp({ role, path, language });
        await settle();

        expect(report.mock.calls).toEqual([]);
        expect(fakeApi.requests.filter(({ status }) => status >= 400)).toEqual(
            [],
        );
        // A key with no text shows as itself, and a missing value as its braces.
        const unworded =
            /^[a-z]+\.[a-z]\w+(\.\w+)*$|\{\{|undefined|NaN|Invalid date/;
        expect(
            screen.queryAllByText(unworded).map(text => text.props.children),
        ).toEqual([]);
    });

    test("sign-in opens", async () => {
        await renderApp({ signedIn: false, language });

        expect(screen.getByLabelText(i18n.t("auth.contact"))).toBeOnTheScreen();
    });
});

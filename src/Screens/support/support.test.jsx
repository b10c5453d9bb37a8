import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import permissions from "react-native-permissions";
import { endSession } from "../../Api/localSession";
import { fakeTickets, TICKET_ID } from "../../testing/fake/support";
import { fakeApi } from "../../testing/fakeApi";
import { renderApp } from "../../testing/render";

const THREAD = `/ticket/${TICKET_ID}`;
const REPLY = "POST /tickets/:ticketId/messages";

const fire = async (event, found, ...values) => {
    const element = await found;
    await act(async () => void fireEvent(element, event, ...values));
};
const press = name => fire("press", screen.findByRole("button", { name }));
const confirm = name =>
    fire("press", screen.getAllByRole("button", { name }).pop());
const type = (label, text) =>
    fire("changeText", screen.findByLabelText(label), text);
const shows = async text =>
    expect(await screen.findByText(text)).toBeOnTheScreen();
const posts = () =>
    fakeApi.requests.filter(
        ({ method, path }) => method === "POST" && path.startsWith("/tickets"),
    );

describe("the Support tab", () => {
    test("loads, then lists tickets with their status and date", async () => {
        fakeApi.delay(300);
        await renderApp({ path: "/support" });

        await shows("Loading…");
        expect(await screen.findByTestId("ticket")).toHaveTextContent(
            /Invoices print blank.*Answered.*9 Mar 2026/,
        );
    });

    test("says what to do when there are none", async () => {
        fakeApi.state.tickets = [];
        await renderApp({ path: "/support" });

        await shows("No tickets yet");
    });

    test("tells a failure from an empty list", async () => {
        fakeApi.fail({ status: 500 }, "GET /tickets");
        await renderApp({ path: "/support" });
        await shows("Couldn't load this");

        fakeApi.recover();
        await press("Retry");
        await shows("Invoices print blank");
    });

    test("shows a queued ticket though the list never loaded, and sign-out warns of it", async () => {
        fakeApi.fail({ status: 503, code: "offline" }, "GET /tickets");
        fakeApi.fail({ status: 503, code: "offline" }, "POST /tickets");
        await renderApp({ path: "/support" });
        await press("New ticket");
        await type("Subject", "Backup");
        await type("Description", "How?");
        await press("Submit ticket");
        await screen.findByTestId("message");
        await press("Back");

        expect(await screen.findByTestId("ticket")).toHaveTextContent(
            /Backup.*Queued/,
        );
        await shows("Not available offline");
        await press("Settings");
        await press(/Sign out/);
        await shows(/1 support message/);
    });
});

describe("a new ticket", () => {
    test("is held to the server's limits, counting an emoji as one character", async () => {
        await renderApp({ path: "/new-ticket" });
        await type("Subject", " ab ");
        await press("Submit ticket");
        await shows("Enter a subject of at least 3 characters.");
        await shows("Describe the problem or question.");

        await type("Subject", "😀".repeat(121));
        await type("Description", "x".repeat(4001));
        await shows("Use at most 120 characters. This has 121.");
        await shows("Use at most 4000 characters. This has 4001.");
        expect(posts()).toEqual([]);

        await type("Subject", "😀".repeat(120));
        await type("Description", "x".repeat(4000));
        await fire("press", screen.getByRole("radio", { name: "Billing" }));
        await press("Submit ticket");
        await shows("Open");
        expect(posts()).toMatchObject([
            { body: { category: "billing", companyId: "c1" } },
        ]);
    });

    test("that is refused can be discarded, which leads back", async () => {
        fakeApi.fail({ status: 422, code: "invalid_input" }, "POST /tickets");
        await renderApp({ path: "/support" });
        await press("New ticket");
        await type("Subject", "Backup");
        await type("Description", "How?");
        await press("Submit ticket");

        await press("Discard");
        await confirm("Discard");

        expect(await screen.findByTestId("ticket")).toHaveTextContent(
            /Invoices print blank/,
        );
    });

    test("keeps its text through an expired session", async () => {
        const { unmount } = await renderApp({ path: "/new-ticket" });
        await type("Description", "Half a thought");
        unmount();
        await endSession({ hasExpired: true });

        await renderApp({ path: "/new-ticket" });

        expect(
            await screen.findByDisplayValue("Half a thought"),
        ).toBeOnTheScreen();
    });

    test.each([
        ["Camera", "Access to the camera is off"],
        ["Record", "Access to the microphone is off"],
    ])(
        "explains a denial of %s, with a way to Settings",
        async (button, reason) => {
            permissions.request.mockResolvedValueOnce("blocked");
            permissions.openSettings.mockClear();
            await renderApp({ path: "/new-ticket" });

            await press(button);
            await shows(reason);
            await press("Open Settings");

            expect(permissions.openSettings).toHaveBeenCalledTimes(1);
        },
    );
});

describe("a thread", () => {
    const refuseReply = async () => {
        fakeApi.fail({ status: 422, code: "invalid_input" }, REPLY);
        await renderApp({ path: THREAD });
        await shows("Which printer is it?");
        await type("Reply", "The old one");
        await press("Send");
        await shows("Not sent");
        fakeApi.recover();
    };

    test("sends a reply once, however fast Send is pressed", async () => {
        await renderApp({ path: THREAD });
        await shows("Which printer is it?");
        await type("Reply", "The old one");
        const send = screen.getByRole("button", { name: "Send" });
        await act(async () => {
            fireEvent.press(send);
            fireEvent.press(send);
        });

        await shows("Waiting");
        expect(posts()).toHaveLength(1);
        expect(screen.getByLabelText("Reply")).toHaveDisplayValue("");
    });

    test("lets a refused reply be edited", async () => {
        await refuseReply();

        await press("Edit");
        await fire(
            "changeText",
            screen.findByDisplayValue("The old one"),
            "The new one",
        );
        await press("Send");

        await shows("Waiting");
        expect(fakeTickets(fakeApi.state)[0].messages.slice(2)).toMatchObject([
            { text: "The new one" },
        ]);
    });

    test("lets a refused reply be discarded, after a question", async () => {
        await refuseReply();

        await press("Discard");
        await shows("Discard this reply?");
        await confirm("Discard");

        await waitFor(() =>
            expect(screen.queryByText("The old one")).toBeNull(),
        );
        expect(posts()).toHaveLength(1);
    });

    test("says why it cannot be closed offline", async () => {
        await renderApp({ path: THREAD });
        await press("Close ticket");
        fakeApi.goOffline();

        await confirm("Close ticket");

        await shows(/Can't reach the server/);
    });

    test("asks before a typed reply is left behind", async () => {
        await renderApp({ path: THREAD });
        await type("Reply", "Half a");

        await press("Back");
        await press("Keep writing");

        expect(screen.getByLabelText("Reply")).toHaveDisplayValue("Half a");
    });
});

test("an agent lands on the queue, and asks for nothing but tickets", async () => {
    await renderApp({ role: "agent" });

    expect(await screen.findByTestId("ticket")).toHaveTextContent(
        /Tigris Trading · customer-1@example.com/,
    );
    expect(
        fakeApi.requests.filter(({ path }) => path.startsWith("/companies")),
    ).toEqual([]);
});

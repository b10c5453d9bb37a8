import { waitFor } from "@testing-library/react-native";
import { beginSession, endSession } from "../Api/localSession";
import { deliver } from "../Api/ticketDelivery";
import { storage } from "../Device/storage";
import { disk, eraseDisk } from "../Device/testing/memoryFs";
import { setOnline } from "../stores/connection";
import { startSession } from "../testing/device";
import { fakeUser } from "../testing/fake/base";
import { refusal } from "../testing/fake/refusal";
import { fakeTickets, TICKET_ID } from "../testing/fake/support";
import { fakeApi } from "../testing/fakeApi";
import { discardMessage, queueMessage, setRefusal, useOutbox } from "./outbox";
import { startSending } from "./outboxSender";
import { userStorage } from "./userStorage";

jest.mock("@dr.pogodin/react-native-fs", () =>
    require("../Device/testing/memoryFs"),
);

const USER = "customer-1";
const REPLY = "POST /tickets/:ticketId/messages";
const OPENS = {
    companyId: "c1",
    companyName: "Tigris Trading",
    category: "bug",
};

let stop;

const photo = name => {
    disk.set(`/drafts/${name}`, Buffer.from(name));
    return { kind: "image", type: "image/jpeg", uri: `file:///drafts/${name}` };
};
const keptFiles = () =>
    [...disk]
        .filter(([path]) => !path.startsWith("/drafts"))
        .map(([, bytes]) => String(bytes));

const open = (text, more) =>
    queueMessage({
        subject: "Printer",
        text,
        opens: OPENS,
        attachments: [],
        ...more,
    });
const reply = (ticketId, text, more) =>
    queueMessage({ ticketId, text, attachments: [], ...more });

const entries = () => useOutbox.getState().entries;
const textsOf = id =>
    fakeTickets(fakeApi.state)
        .find(ticket => ticket.id === id)
        ?.messages.map(({ text }) => text);
const uploads = () => fakeApi.requests.filter(({ method }) => method === "PUT");

const start = () => (stop = startSending(USER));
const leaves = expected =>
    waitFor(() =>
        expect(
            entries().map(({ text, refusal: code }) => [text, code]),
        ).toEqual(expected),
    );
const reconnect = () => {
    fakeApi.recover();
    setOnline(false);
    setOnline(true);
};

beforeEach(async () => {
    eraseDisk();
    await startSession();
});

afterEach(() => {
    stop?.();
    jest.restoreAllMocks();
});

test("a ticket and its replies outlast a restart, and go in order with their bytes", async () => {
    fakeApi.goOffline();
    start();
    const { id } = await open("0", { attachments: [photo("a")] });
    const texts = Array.from({ length: 11 }, (_, index) => String(index + 1));
    await Promise.all(texts.map(text => reply(id, text)));
    stop();

    fakeApi.recover();
    start();

    await waitFor(() => expect(textsOf(id)).toEqual(["0", ...texts]));
    await waitFor(() => expect([entries(), keptFiles()]).toEqual([[], []]));
    const { body, headers } = uploads().pop();
    expect([String(Buffer.from(body)), headers["Content-Type"]]).toEqual([
        "a",
        "image/jpeg",
    ]);
});

test("the connection's return sends at once", async () => {
    const { id } = await open("Waiting");
    jest.useFakeTimers();
    fakeApi.goOffline();
    start();
    await jest.advanceTimersByTimeAsync(0);

    reconnect();
    await jest.advanceTimersByTimeAsync(0);

    expect(textsOf(id)).toEqual(["Waiting"]);
});

test("an upload may take longer than other requests", async () => {
    await open("Slow", { attachments: [photo("a")] });
    jest.useFakeTimers();
    fakeApi.delay(50_000);
    start();

    await jest.advanceTimersByTimeAsync(51_000);

    expect(uploads().map(({ status }) => status)).toEqual([200]);
});

test("a failing server is tried again by itself, without repeating uploads or passing a reply", async () => {
    await reply(TICKET_ID, "First", { attachments: [photo("a")] });
    await reply(TICKET_ID, "Second");
    const other = await open("Other");
    fakeApi.fail({ status: 500 }, REPLY);
    jest.useFakeTimers();
    start();

    await jest.advanceTimersByTimeAsync(10_000);
    expect(textsOf(other.id)).toEqual(["Other"]);
    expect(fakeApi.requests.map(({ body }) => body?.text)).not.toContain(
        "Second",
    );

    fakeApi.recover();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(textsOf(TICKET_ID).slice(2)).toEqual(["First", "Second"]);
    expect(uploads()).toHaveLength(1);
});

test("a refused reply holds up nothing", async () => {
    fakeApi.on("PUT /attachments/:id", () => {
        throw refusal(422, "unsupported_attachment");
    });
    await reply(TICKET_ID, "Refused", { attachments: [photo("a")] });
    await reply(TICKET_ID, "Fine");
    start();

    await leaves([["Refused", "unsupported_attachment"]]);
    expect(textsOf(TICKET_ID).slice(2)).toEqual(["Fine"]);
});

test("replies wait for their refused ticket, and follow it once it is edited", async () => {
    const first = await open("Old", {
        opens: { ...OPENS, companyId: "lost" },
        attachments: [photo("a"), photo("b")],
    });
    await reply(first.id, "Reply");
    await open("Other");
    start();
    await leaves([
        ["Old", "forbidden"],
        ["Reply", null],
    ]);

    await open("New", {
        id: first.id,
        attachments: [first.files[1], photo("c")],
    });

    await leaves([]);
    expect(textsOf(first.id)).toEqual(["New", "Reply"]);
    expect(
        fakeApi.state.tickets[0].messages[0].attachments.map(({ id }) => id),
    ).toEqual([first.files[1].id, expect.any(String)]);
    expect(keptFiles()).toEqual([]);
});

test("an edit of a message that has gone in the meantime is sent too", async () => {
    const { id } = await reply(TICKET_ID, "Old");
    start();
    await leaves([]);

    await reply(TICKET_ID, "New", { id });

    await leaves([]);
    expect(textsOf(TICKET_ID).slice(2)).toEqual(["Old", "New"]);
});

test("discarding a ticket takes its replies and files, and no others", async () => {
    const first = await open("Ticket", { attachments: [photo("a")] });
    await reply(first.id, "Reply", { attachments: [photo("b")] });
    await reply(TICKET_ID, "Other", { attachments: [photo("c")] });

    await discardMessage(first);

    await leaves([["Other", null]]);
    expect(keptFiles()).toEqual(["c"]);
});

test("a file that has gone is a refusal, not a message without it", async () => {
    const { id } = await open("Ticket", { attachments: [photo("a")] });
    eraseDisk();
    start();

    await leaves([["Ticket", "file_missing"]]);
    expect(textsOf(id)).toBeUndefined();
});

test("a save that fails changes nothing, and the next one works", async () => {
    const first = await open("Old", { attachments: [photo("a")] });
    await setRefusal(USER, first, "invalid_input");
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(
        new Error("SQLITE_FULL"),
    );

    await expect(
        open("New", { id: first.id, attachments: [photo("b")] }),
    ).rejects.toThrow("SQLITE_FULL");

    expect(keptFiles()).toEqual(["a"]);
    await open("Next");
    await leaves([
        ["Old", "invalid_input"],
        ["Next", null],
    ]);
});

test("a damaged entry does not hide the others", async () => {
    await userStorage().set("outbox/damaged", { id: "damaged" });
    await open("Sound");

    await leaves([["Sound", null]]);
});

test("nothing goes under the token of whoever signs in next", async () => {
    const entry = await open("Mine");
    await endSession({ hasExpired: true });
    await beginSession({ user: fakeUser("customer", "other"), token: "other" });
    await expect(deliver(USER, entry)).rejects.toMatchObject({ status: 401 });
    expect(fakeApi.requests).toEqual([]);

    await startSession();
    start();
    await waitFor(() => expect(textsOf(entry.id)).toEqual(["Mine"]));
});

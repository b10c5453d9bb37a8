// There are no alerts until a test puts `fakeAlert`s in `state.alerts`.
import { DEFAULT_ALERT_SETTINGS, MOST_UNFOLDED } from "../../../core/alerts";
import { NOW, TODAY } from "./base";

const PARAMS = {
    low_stock: {
        name: "Rice 5 kg",
        stores: [
            {
                storeId: "s1",
                storeName: "Main",
                qty: "4",
                unit: "bag",
                threshold: "5",
                isOut: false,
            },
        ],
    },
    expiry: {
        name: "Yoghurt",
        lots: [
            {
                storeId: "s1",
                storeName: "Main",
                number: "L7",
                expiry: "2026-03-20",
                qty: "12",
                unit: null,
                isExpired: false,
            },
        ],
    },
    balance_change: {
        name: "Corner Shop",
        partyKind: "client",
        changes: [
            {
                currency: "USD",
                before: "500",
                after: "650",
                difference: "150",
                limit: null,
                crossed: null,
            },
        ],
    },
};

export const fakeAlert = (
    seq,
    kind,
    { companyId = "c1", ...overrides } = {},
) => ({
    id: `${companyId}-${seq}`,
    userId: "customer-1",
    companyId,
    seq,
    kind,
    refId: kind === "balance_change" ? "p1" : "m1",
    text: PARAMS[kind].name,
    read: false,
    resolved: false,
    day: TODAY,
    createdAt: NOW,
    params: PARAMS[kind],
    ...overrides,
});

const list = items => ({ items, nextCursor: null });
const alertsOf = state =>
    [...(state.alerts ?? [])].sort((a, b) => b.seq - a.seq);
const isUnread = alert => !alert.read && !alert.resolved;

const matching = (items, wanted) =>
    items.filter(item =>
        Object.entries(wanted).every(
            ([field, value]) =>
                !(field in item) || String(item[field]) === String(value),
        ),
    );

const splitBy = (items, fields) => {
    const keyOf = item => fields.map(field => item[field]).join();
    return [...new Set(items.map(keyOf))].map(key =>
        items.filter(item => keyOf(item) === key),
    );
};

const groupsOf = state =>
    splitBy(alertsOf(state), ["companyId", "day", "kind", "resolved"]).map(
        alerts => {
            const [{ id, companyId, day, kind, resolved, seq }] = alerts;
            const isFolded = alerts.length > MOST_UNFOLDED;
            return {
                id: `group.${id}`,
                companyId,
                day,
                kind,
                resolved,
                count: alerts.length,
                unread: alerts.filter(isUnread).length,
                lastSeq: seq,
                isFolded,
                alerts: isFolded ? alerts.slice(0, 2) : alerts,
            };
        },
    );

const unreadOf = groups =>
    splitBy(
        groups.filter(group => group.unread > 0),
        ["companyId", "kind"],
    ).map(same => ({
        companyId: same[0].companyId,
        kind: same[0].kind,
        count: same.reduce((sum, group) => sum + group.unread, 0),
        entries: same.reduce(
            (sum, group) => sum + (group.isFolded ? 1 : group.unread),
            0,
        ),
        lastSeq: same[0].lastSeq,
    }));

const markRead = alerts => alerts.forEach(alert => (alert.read = true));
const cursorOf = state => String(alertsOf(state)[0]?.seq ?? 0);
const settingsOf = state =>
    (state.alertSettings ??= { ...DEFAULT_ALERT_SETTINGS });
const rulesOf = state => (state.materialRules ??= {});
const watchesOf = state => (state.watches ??= {});

const newWatch = partyId => ({
    userId: "customer-1",
    partyId,
    name: "Corner Shop",
    partyKind: "client",
    isListed: true,
    lastSeenA: "500",
    lastSeenB: "20",
    minChangeA: null,
    minChangeB: null,
    limitA: null,
    limitB: null,
});

const route = (name, path, reply, body) => ({
    route: name,
    example: { path, body },
    reply,
});
const own = (method, name, path, ...rest) =>
    route(
        `${method} /companies/:companyId${name}`,
        `/companies/c1${path}`,
        ...rest,
    );

export default [
    route("GET /notifications", "/notifications", ({ state, query }) =>
        list(matching(alertsOf(state), query)),
    ),
    route(
        "GET /notification-groups",
        "/notification-groups",
        ({ state, query }) => ({
            ...list(matching(groupsOf(state), query)),
            unread: unreadOf(groupsOf(state)),
        }),
    ),
    route(
        "POST /notifications/:id/read",
        "/notifications/c1-1/read",
        ({ state, params }) => markRead(matching(alertsOf(state), params)),
    ),
    route(
        "POST /notifications/read",
        "/notifications/read",
        ({ state, body = {} }) =>
            markRead(
                matching(alertsOf(state), body).filter(
                    alert => alert.seq <= body.upTo,
                ),
            ),
    ),
    route(
        "PUT /push-devices/:pushId",
        "/push-devices/d1",
        ({ state }) => ({ cursor: cursorOf(state) }),
        { platform: "ios" },
    ),
    route(
        "GET /push-devices/:pushId/messages",
        "/push-devices/d1/messages?cursor=0",
        ({ state, query }) => {
            const news = alertsOf(state).filter(
                alert => isUnread(alert) && alert.seq > Number(query.cursor),
            );
            const items = splitBy(news, ["companyId", "kind"]).map(
                ([newest, ...older]) => ({
                    companyId: newest.companyId,
                    kind: newest.kind,
                    count: older.length + 1,
                    newest,
                }),
            );
            return { items, cursor: cursorOf(state) };
        },
    ),
    route("DELETE /push-devices/:pushId", "/push-devices/d1", () => ({})),
    own("GET", "/alert-settings", "/alert-settings", ({ state }) =>
        settingsOf(state),
    ),
    own(
        "PUT",
        "/alert-settings",
        "/alert-settings",
        ({ state, body }) => Object.assign(settingsOf(state), body),
        { lowStock: 8, expiryDays: 10 },
    ),
    own("GET", "/material-rules", "/material-rules", ({ state }) =>
        list(
            Object.values(rulesOf(state))
                .filter(rule => rule.muted || rule.minimum !== null)
                .map(rule => ({ ...rule, name: "Rice 5 kg" })),
        ),
    ),
    own(
        "PATCH",
        "/material-rules/:materialId",
        "/material-rules/m1",
        ({ state, body, params: { materialId } }) =>
            Object.assign(
                (rulesOf(state)[materialId] ??= {
                    materialId,
                    minimum: null,
                    muted: false,
                }),
                body,
            ),
        { muted: true },
    ),
    own("GET", "/watches", "/watches", ({ state }) =>
        list(Object.values(watchesOf(state))),
    ),
    own(
        "PUT",
        "/watches/:partyId",
        "/watches/p1",
        ({ state, body, params: { partyId } }) =>
            Object.assign(
                (watchesOf(state)[partyId] ??= newWatch(partyId)),
                body,
            ),
        { limitA: "1000" },
    ),
    own("DELETE", "/watches/:partyId", "/watches/p1", ({ state, params }) => {
        delete watchesOf(state)[params.partyId];
    }),
];

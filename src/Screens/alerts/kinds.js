/** How each kind of alert looks, and the screen and params that one of them opens. */
export const KINDS = {
    balance_change: {
        icon: "swap-vertical",
        tone: "purple",
        target: ({ refId, params }) => [
            "Ledger",
            { partyId: refId, currency: params.changes[0].currency },
        ],
    },
    low_stock: {
        icon: "package-variant",
        tone: "amber",
        target: ({ refId }) => ["Material", { materialId: refId }],
    },
    expiry: {
        icon: "calendar-clock",
        tone: "amber",
        target: ({ refId }) => ["Material", { materialId: refId }],
    },
};

const RESOLVED = { icon: "check", tone: "green", label: "alerts.resolved" };
const OUT = {
    icon: "package-variant-remove",
    tone: "red",
    label: "alerts.attention.out",
};
const EXPIRED = {
    icon: "calendar-remove",
    tone: "red",
    label: "alerts.attention.expired",
};

/** The icon, tone and label of an alert or a group. The worst store or lot comes first. */
export const lookOf = ({ kind, resolved, params }) => {
    if (resolved) return RESOLVED;
    if (params?.stores?.[0].isOut) return OUT;
    if (params?.lots?.[0].isExpired) return EXPIRED;
    return { ...KINDS[kind], label: `alerts.kind.${kind}` };
};

/** "214 materials are low" */
export const groupTitle = (t, format, { kind, resolved, count }) =>
    t(`alerts.group.${resolved ? "resolved" : kind}`, {
        count,
        number: format.count(count),
    });

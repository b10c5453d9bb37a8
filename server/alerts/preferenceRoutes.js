import { ALERT_SETTING_RANGES, WATCH_OPTIONS } from "../../core/alerts.js";
import { toUnits } from "../../core/money.js";
import { PARTY_KINDS } from "../../core/records.js";
import { invalidInput } from "../errors.js";
import {
    decimal,
    flag,
    integer,
    listOf,
    nullable,
    object,
    oneOf,
    paging,
    text,
} from "../http/schemas.js";
import { allowNoBody, changeAs, refuseCoercion } from "./changeRequests.js";
import {
    listMaterialRules,
    listWatches,
    readMaterialRule,
    readSettings,
    toMaterialRule,
    toWatch,
} from "./preferences.js";

const amount = nullable({
    ...text,
    pattern: "^\\d{1,14}(\\.\\d{1,4})?$",
    description: "Zero or more. Null removes it.",
});

const settings = {
    lowStock: { ...integer, ...ALERT_SETTING_RANGES.lowStock },
    expiryDays: { ...integer, ...ALERT_SETTING_RANGES.expiryDays },
    dailyReminders: flag,
};

const materialRule = { materialId: text, minimum: amount, muted: flag };
const watchOptions = Object.fromEntries(WATCH_OPTIONS.map(it => [it, amount]));

const watch = object({
    userId: text,
    partyId: text,
    name: text,
    partyKind: oneOf(PARTY_KINDS),
    isListed: flag,
    lastSeenA: nullable(decimal),
    lastSeenB: nullable(decimal),
    ...watchOptions,
});

/** The body's values for a schema's fields; other fields are ignored. */
const sentEntries = (body, fields) =>
    Object.entries(body).filter(([field]) => Object.hasOwn(fields, field));

const memberOf = ({ company, user }) => ({
    companyId: company.id,
    userId: user.id,
});

const settingRoutes = app => {
    app.get(
        "/alert-settings",
        {
            schema: {
                summary: "The caller's alert settings, or the defaults",
                response: { 200: object(settings) },
            },
        },
        request => readSettings(app.database.db, memberOf(request)),
    );

    app.put(
        "/alert-settings",
        {
            schema: {
                summary: "Save alert settings and evaluate alerts by them",
                description: "A setting that is left out keeps its value.",
                body: object({}, settings),
                response: { 200: object(settings) },
            },
            preValidation: refuseCoercion(settings),
        },
        request => {
            const sent = sentEntries(request.body, settings);
            if (sent.length === 0)
                throw invalidInput("lowStock", "is required");
            const changes = Object.fromEntries(sent);
            return changeAs(app, memberOf(request), "saveSettings", {
                changes,
            });
        },
    );
};

const materialRuleRoutes = app => {
    app.get(
        "/material-rules",
        {
            schema: {
                summary:
                    "The materials that the caller has muted or given a minimum",
                description:
                    "`name` is null once the desktop program has removed the material.",
                querystring: object({}, paging),
                response: {
                    200: listOf(
                        object({ ...materialRule, name: nullable(text) }),
                    ),
                },
            },
        },
        request =>
            listMaterialRules(
                app.database.db,
                memberOf(request),
                request.query,
            ),
    );

    app.get(
        "/material-rules/:materialId",
        {
            schema: {
                summary:
                    "The caller's own minimum for a material, and whether it is muted",
                response: { 200: object(materialRule) },
            },
        },
        request =>
            readMaterialRule(
                app.database.db,
                memberOf(request),
                request.params.materialId,
            ),
    );

    const fields = { minimum: amount, muted: flag };
    app.patch(
        "/material-rules/:materialId",
        {
            schema: {
                summary:
                    "Set the caller's own minimum for a material, or mute it",
                body: object({}, fields),
                response: { 200: object(materialRule) },
            },
            preValidation: refuseCoercion(fields),
        },
        async request => {
            const { minimum, muted } = request.body;
            const rule = await changeAs(
                app,
                memberOf(request),
                "saveMaterialRule",
                {
                    materialId: request.params.materialId,
                    changes: {
                        ...(minimum !== undefined && {
                            minimum: toUnits(minimum),
                        }),
                        ...(muted !== undefined && { isMuted: Number(muted) }),
                    },
                },
            );
            return toMaterialRule(rule);
        },
    );
};

const watchRoutes = app => {
    app.get(
        "/watches",
        {
            schema: {
                summary:
                    "The caller's balance watches, which pause while the company is not premium",
                querystring: object({}, paging),
                response: { 200: listOf(watch) },
            },
        },
        request =>
            listWatches(app.database.db, memberOf(request), request.query),
    );

    app.put(
        "/watches/:partyId",
        {
            schema: {
                summary: "Watch a party's balance (premium only)",
                description:
                    "The body may be left out. An option that is not sent keeps its value.",
                body: object({}, watchOptions),
                response: { 200: watch },
            },
            ...allowNoBody,
        },
        async request => {
            const sent = sentEntries(request.body, watchOptions);
            const saved = await changeAs(app, memberOf(request), "saveWatch", {
                partyId: request.params.partyId,
                changes: Object.fromEntries(
                    sent.map(([option, value]) => [option, toUnits(value)]),
                ),
            });
            return toWatch(saved);
        },
    );

    app.delete(
        "/watches/:partyId",
        {
            schema: {
                summary: "Stop watching a party",
                response: { 200: object({}) },
            },
            ...allowNoBody,
        },
        async request => {
            const { partyId } = request.params;
            await changeAs(app, memberOf(request), "removeWatch", { partyId });
            return {};
        },
    );
};

export const member = app => {
    settingRoutes(app);
    materialRuleRoutes(app);
    watchRoutes(app);
};

import { Readable } from "node:stream";
import { SCALE } from "../../core/money.js";
import { expiryWindow, stateTests } from "../../core/stock.js";
import { readMemberRules } from "../alerts/memberRules.js";
import { todayOf } from "../companies/companies.js";
import { createCatalogues } from "./catalogues.js";
import { readDetail } from "./detail.js";
import { writeExport } from "./export.js";
import { createItemWriter } from "./items.js";
import { findAll, findPage } from "./listing.js";
import * as schemas from "./schemas.js";
import { Selection } from "./selection.js";
import { sumUp } from "./totals.js";

const JSON_TYPE = "application/json; charset=utf-8";

export const member = app => {
    const catalogueOf = createCatalogues(app.database);
    const writeItem = createItemWriter();

    /** How the member sees stock today. `trial` tries other settings in place of theirs. */
    const viewOf = async ({ company, user }, trial = {}) => {
        const rules = await readMemberRules(
            app.database.db,
            company.id,
            user.id,
        );
        if (trial.lowStock !== undefined)
            rules.lowStock = BigInt(trial.lowStock) * SCALE;
        rules.expiryDays = trial.expiryDays ?? rules.expiryDays;
        const window = expiryWindow(
            todayOf(company, app.clock()),
            rules.expiryDays,
        );
        return { rules, window, tests: stateTests(rules, window) };
    };

    /** Runs `work` at once on the catalogue, before a sync can be applied to it. */
    const withList = async (request, trial, work) => {
        const { company } = request;
        const view = await viewOf(request, trial);
        const catalogue = await catalogueOf(company);
        const query = { currency: company.currencyA, ...request.query };
        return work({
            catalogue,
            selection: new Selection(catalogue, query, view),
            query,
            view,
        });
    };

    app.get(
        "/materials",
        {
            schema: {
                summary: "Materials, each once, with an exact barcode first",
                description:
                    "Without storeId an item merges its stores: a field with no single value is null, and quantities, purchasePrices and salePrices hold the parts. A status matches in any store, by the member's own thresholds, and low includes out.",
                querystring: schemas.listQuery,
                response: { 200: schemas.listReply },
            },
        },
        (request, reply) =>
            withList(request, {}, ({ selection, query, view }) => {
                const page = findPage(selection, query);
                const items = page.items.map(place => writeItem(place, view));
                reply.type(JSON_TYPE);
                return `{"items":[${items.join(",")}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
            }),
    );

    app.get(
        "/material-totals",
        {
            schema: {
                summary:
                    "How many materials are in each state, and the value of those listed",
                description:
                    "counts ignore status, and the rest follows it. lowStock and expiryDays stand in for the member's settings, to preview them.",
                querystring: schemas.totalsQuery,
                response: { 200: schemas.totalsReply },
            },
        },
        request =>
            withList(
                request,
                request.query,
                ({ catalogue, selection, view }) => ({
                    today: view.window.today,
                    expiryDays: view.rules.expiryDays,
                    ...sumUp(
                        selection,
                        catalogue.standingOf(view),
                        request.company,
                    ),
                }),
            ),
    );

    app.get(
        "/material-export",
        {
            schema: {
                summary:
                    "The whole list at one moment, with a row per material and store",
                description:
                    "With a status, only the stores in that state have a row. listedQty is the quantity in the row's unit over all the listed stores.",
                querystring: schemas.exportQuery,
                response: { 200: schemas.exportReply },
            },
        },
        (request, reply) =>
            withList(request, {}, async ({ selection, query, view }) => {
                const pieces = writeExport(
                    await findAll(selection, query),
                    query.status,
                    view,
                );
                reply.type(JSON_TYPE);
                return Readable.from(pieces, { objectMode: false });
            }),
    );

    app.get(
        "/materials/:materialId",
        {
            schema: {
                summary:
                    "A material with its stores, lots, rate of sale and latest lines",
                description:
                    "sales is null where no synced operation has lines, or none covers the last 30 days.",
                response: { 200: schemas.detailReply },
            },
        },
        async request => {
            const { company, params } = request;
            const view = await viewOf(request);
            return app.database.read(trx =>
                readDetail(trx, company.id, params.materialId, view),
            );
        },
    );
};

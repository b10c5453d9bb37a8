import { execFileSync } from "node:child_process";
import path from "node:path";
import Ajv from "ajv";
import { http } from "../Api/client";
import { FAKE_ROUTES } from "./fake";
import { fakeApi } from "./fakeApi";

const script = path.resolve(__dirname, "../../scripts/print-openapi.js");
const document = JSON.parse(
    execFileSync(process.execPath, [script], { maxBuffer: Infinity }),
);
const ajv = new Ajv({ strict: false, validateFormats: false, allErrors: true });

const shapeOf = route => route.replace(/:\w+|\{\w+\}/g, "*");

const OPERATIONS = new Map(
    Object.entries(document.paths).flatMap(([address, methods]) =>
        Object.entries(methods).map(([method, operation]) => [
            shapeOf(
                `${method.toUpperCase()} ${address.replace(/^\/v1|\/$/g, "")}`,
            ),
            operation,
        ]),
    ),
);

/** The server sends no field that its schema lacks, so neither may the fake. */
const closed = schema =>
    JSON.parse(JSON.stringify(schema), (key, value) =>
        value?.type?.includes?.("object") && value.properties
            ? { additionalProperties: false, ...value }
            : value,
    );

const faultsOf = (body, value) => {
    const schema = body?.content?.["application/json"]?.schema ?? {
        type: "object",
    };
    const validate = ajv.compile(
        closed({ ...schema, components: document.components }),
    );
    return validate(value)
        ? []
        : validate.errors.map(
              ({ instancePath, message, params }) =>
                  `${instancePath} ${message} ${JSON.stringify(params)}`,
          );
};

test.each(FAKE_ROUTES)(
    "$route answers as the server's schema says",
    async ({ route, example }) => {
        const operation = OPERATIONS.get(shapeOf(route));
        expect(operation).toBeDefined();
        const [method] = route.split(" ");

        const reply = await http.request({
            method,
            url: example.path,
            data: example.body,
        });

        const [, success] = Object.entries(operation.responses).find(
            ([status]) => status < 300,
        );
        const known = (operation.parameters ?? []).map(({ name }) => name);
        expect(reply.status).toBe(200);
        expect(faultsOf(success, reply.data)).toEqual([]);
        expect(known).toEqual(
            expect.arrayContaining(Object.keys(fakeApi.requests[0].query)),
        );
        if (operation.requestBody?.content["application/json"]) {
            expect(faultsOf(operation.requestBody, example.body ?? {})).toEqual(
                [],
            );
        }
    },
);

test("no route is faked twice", () => {
    const routes = FAKE_ROUTES.map(({ route }) => shapeOf(route));

    expect(
        routes.filter((route, index) => routes.indexOf(route) !== index),
    ).toEqual([]);
});

test("a reply that has drifted is caught", () => {
    const { 200: companies } = OPERATIONS.get("GET /companies").responses;
    const withItem = change => ({
        items: [{ ...fakeApi.state.companies[0], ...change }],
        nextCursor: null,
    });

    expect(faultsOf(companies, withItem({ revision: "1" }))).toHaveLength(1);
    expect(faultsOf(companies, withItem({ invented: true }))).toHaveLength(1);
    expect(faultsOf(companies, withItem({ today: undefined }))).toHaveLength(1);
});

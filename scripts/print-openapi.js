// Prints the OpenAPI document, from a throwaway server.
import { startServer } from "../server/testing/server.js";

const server = await startServer();
console.log(JSON.stringify(await server.client().read("/openapi.json")));
await server.close();

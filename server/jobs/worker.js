import { workerData } from "piscina";
import { openDatabase } from "../database/open.js";
import { ApiError } from "../errors.js";

const database = await openDatabase(workerData, { mayBlock: true });

export const close = () => database.close().then(() => {});

export default async ({ module, name, args }) => {
    try {
        return { value: await (await import(module))[name](database, args) };
    } catch (error) {
        // A thrown error would lose its own fields on the way to the main thread.
        const { message, stack, status, code, details, retryAfter } = error;
        const failure = { message, stack, status, code, details, retryAfter };
        return { failure, isApiError: error instanceof ApiError };
    }
};

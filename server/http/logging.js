// Logs name the route, never the URL or a body, and an error's place, never its message:
// all of those can hold figures, names or secrets.

const describeError = error => ({
    type: error.constructor.name,
    code: error.cause?.code ?? error.code,
    stack: error.stack?.split("\n").filter(line => /^\s+at /.test(line)),
});

export const loggerOptions = ({ logLevel }) => ({
    level: logLevel,
    serializers: { err: describeError, req: () => {}, res: () => {} },
});

export const logResponse = (request, reply, done) => {
    const isRoutine = request.method === "GET" && reply.statusCode < 400;
    request.log[isRoutine ? "debug" : "info"](
        {
            method: request.method,
            route: request.routeOptions.url,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
            companyId: request.company?.id,
        },
        "request",
    );
    done();
};

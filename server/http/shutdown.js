/**
 * Node's `close` waits for connections that go idle after it is called, and for those that
 * a browser opened ahead of need. This ends them once no request is left in flight.
 */
export const closeWhenDrained = app => {
    let inFlight = 0;
    let isClosing = false;
    const closeIfDrained = () => {
        if (isClosing && inFlight === 0) app.server.closeAllConnections();
    };
    const finish = () => {
        inFlight -= 1;
        closeIfDrained();
    };
    app.server.prependListener("request", (request, response) => {
        inFlight += 1;
        response.on("close", finish);
    });
    app.addHook("preClose", async () => {
        isClosing = true;
        closeIfDrained();
    });
};

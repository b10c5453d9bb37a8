const serverUrl = process.env.SERVER_URL ?? "";

module.exports = api => {
    if (api.env("production") && !/^https:\/\/[^/]/.test(serverUrl)) {
        throw new Error(
            `A release needs SERVER_URL set to the server's https:// address, not "${serverUrl}".`,
        );
    }
    return {
        presets: ["module:@react-native/babel-preset"],
        plugins: [
            [
                "transform-define",
                { "process.env.SERVER_URL": serverUrl.replace(/\/+$/, "") },
            ],
        ],
    };
};

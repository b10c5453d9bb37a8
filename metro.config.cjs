const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Otherwise a build would take the address of an earlier one from Metro's cache.
    cacheVersion: `server:${process.env.SERVER_URL}`,
});

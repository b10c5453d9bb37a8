// The browser's blob: addresses. Each holds its bytes in memory until revoked.
const addresses = new Map();

export const showBlob = (key, blob) => {
    if (!addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
    return addresses.get(key);
};

export const forgetBlob = key => {
    URL.revokeObjectURL(addresses.get(key));
    addresses.delete(key);
};

export const forgetAllBlobs = () => [...addresses.keys()].forEach(forgetBlob);

export const blobDraft = (kind, blob) => ({
    kind,
    type: blob.type,
    uri: showBlob(blob, blob),
    blob,
});

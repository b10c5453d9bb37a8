// Stands in for @dr.pogodin/react-native-fs, and rejects where it is documented to.
export const CachesDirectoryPath = "/app/Caches";
export const DocumentDirectoryPath = "/app/My Documents";

/** Path to Buffer. Tests put files here and look at what is left. */
export const disk = new Map();
const folders = new Set();

const within = (path, folder) =>
    path === folder || path.startsWith(`${folder}/`);
const allPaths = () => [...disk.keys(), ...folders];
const missing = path => new Error(`ENOENT: no such file, open '${path}'`);

const put = (path, bytes) => {
    if (!folders.has(path.replace(/\/[^/]*$/, ""))) throw missing(path);
    disk.set(path, bytes);
};

const get = path => {
    if (!disk.has(path)) throw missing(path);
    return disk.get(path);
};

export const exists = async path => allPaths().some(p => within(p, path));

export const mkdir = jest.fn(async path => void folders.add(path));

export const readFile = async (path, encoding) => get(path).toString(encoding);

export const writeFile = jest.fn(async (path, text, encoding) =>
    put(path, Buffer.from(text, encoding)),
);

export const copyFile = jest.fn(async (from, to) => put(to, get(from)));

export const moveFile = jest.fn(async (from, to) => {
    if (disk.has(to)) throw new Error("An item with the same name exists");
    put(to, get(from));
    disk.delete(from);
});

export const unlink = async path => {
    if (!(await exists(path))) throw missing(path);
    for (const inside of allPaths().filter(p => within(p, path))) {
        disk.delete(inside);
        folders.delete(inside);
    }
};

export const downloadFile = jest.fn();

export const eraseDisk = () => {
    disk.clear();
    folders.clear();
};

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
// EXIF and XMP, IPTC, and comments. Colour profiles are in other segments.
const METADATA = [0xffe1, 0xffed, 0xfffe];

/** The same JPEG without its location, camera, time and orientation tags. */
export const withoutMetadata = bytes => {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    if (view.getUint16(0) !== START_OF_IMAGE) throw new Error("Not a JPEG");

    const result = new Uint8Array(bytes.length);
    let length = 0;
    const keep = (from, to) => {
        result.set(bytes.subarray(from, to), length);
        length += to - from;
    };

    keep(0, 2);
    let at = 2;
    while (view.getUint16(at) !== START_OF_SCAN) {
        const next = at + 2 + view.getUint16(at + 2);
        if (!METADATA.includes(view.getUint16(at))) keep(at, next);
        at = next;
    }
    keep(at, bytes.length);
    return result.subarray(0, length);
};

// The smallest real files of each kind that an attachment can be.

export const PNG = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
);

/** Silence, at 8 kHz and 8 bits. */
export const wav = seconds => {
    const rate = 8000;
    const file = Buffer.alloc(44 + seconds * rate, 128);
    file.write("RIFF....WAVEfmt ");
    file.writeUInt32LE(file.length - 8, 4);
    const format = [16, 0x10001, rate, rate, 0x80001];
    format.forEach((value, index) => file.writeUInt32LE(value, 16 + 4 * index));
    file.write("data", 36);
    file.writeUInt32LE(file.length - 44, 40);
    return file;
};

const SHOWN_PER_COLUMN = 5;
const SHOWN_IN_ALL = 50;

/** A failure that the person running the command can put right. */
export class PushError extends Error {}

/** One cell that cannot be read. Its reader's caller knows where it is. */
export class CellFault {
    constructor(reason) {
        this.reason = reason;
    }
}

export const quote = value =>
    JSON.stringify(
        typeof value === "string" && value.length > 60
            ? `${value.slice(0, 60)}…`
            : value,
    );

export const describePlace = ({ file, row, column }) =>
    [file, row && `row ${row}`, column && `column ${column}`]
        .filter(Boolean)
        .join(", ");

export const errorAt = (place, reason) =>
    new PushError(`${describePlace(place)}: ${reason}`);

/** Collects faults, keeping a few of each column so that one does not bury the rest. */
export const createFaults = () => {
    const shown = [];
    const perColumn = new Map();
    let count = 0;
    const keep = (group, message) => {
        if (shown.includes(message)) return;
        count += 1;
        perColumn.set(group, (perColumn.get(group) ?? 0) + 1);
        const hasRoom = shown.length < SHOWN_IN_ALL;
        if (hasRoom && perColumn.get(group) <= SHOWN_PER_COLUMN) {
            shown.push(message);
        }
    };
    return {
        add: (place, reason) =>
            keep(
                `${place.file}\n${place.column}`,
                `${describePlace(place)}: ${reason}`,
            ),
        addError: error => keep(error.message, error.message),
        throwIfAny: () => {
            if (count === 0) return;
            const more = count - shown.length;
            const rest = more > 0 ? [`… and ${more} more.`] : [];
            throw new PushError(
                [...shown, ...rest, "Nothing was sent."].join("\n"),
            );
        },
    };
};

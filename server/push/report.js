import { bodyFields } from "./requests.js";

const LABELS = new Set(["type", "currency", "kind", "storeId", "unit"]);

const tableLines = rows => {
    const names = Object.keys(rows[0]);
    const grid = [
        names,
        ...rows.map(row => names.map(name => String(row[name] ?? "-"))),
    ];
    const widths = names.map((_, index) =>
        grid.reduce((width, cells) => Math.max(width, cells[index].length), 0),
    );
    const pad = (cell, index) =>
        LABELS.has(names[index])
            ? cell.padEnd(widths[index])
            : cell.padStart(widths[index]);
    return grid.map(cells => `    ${cells.map(pad).join("  ")}`);
};

const spanText = ({ from, to }) => `${from} to ${to}`;

/** The counts and totals, to hold beside the desktop program's own report. */
export const reportText = ({ takenAt, counts, totals, dates, complete }) => {
    const partLines = ([part, count]) => [
        [
            `${part}: ${count}`,
            dates[part] && spanText(dates[part]),
            complete[part] === true && "complete",
            complete[part]?.from && `complete for ${spanText(complete[part])}`,
        ]
            .filter(Boolean)
            .join(", "),
        ...(totals[part]?.length > 0 ? tableLines(totals[part]) : []),
    ];
    const lines = Object.entries(counts).flatMap(partLines);
    return `${[`Exported at ${takenAt}`, ...lines].join("\n")}\n`;
};

/** The whole export as one sync body, in pieces, with a row on each line. */
export function* snapshotText(exported, complete, options) {
    yield JSON.stringify(bodyFields(exported, complete, options)).slice(0, -1);
    for (const part of exported.parts) {
        yield `,\n"${part}":[`;
        let separator = "\n";
        for (const record of exported.rows(part)) {
            yield separator + JSON.stringify(record);
            separator = ",\n";
        }
        yield "\n]";
    }
    yield "}\n";
}

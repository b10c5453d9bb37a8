import escapeHtml from "escape-html";
import { colors, tones } from "../../Config/theme";

const AMOUNTS = ["debit", "credit", "balance"];

const STYLE = `
    @page {
        size: A4;
        margin: 14mm 12mm 16mm;
        @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8pt sans-serif; }
    }
    body { margin: 0; color: ${colors.ink}; font: 9pt/1.4 -apple-system, "Segoe UI", Roboto, Arial, sans-serif;
        -webkit-print-color-adjust: exact; print-color-adjust: exact; overflow-wrap: anywhere; }
    header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt;
        padding-bottom: 6pt; border-bottom: 2pt solid ${colors.brand}; }
    h1, h2 { margin: 0; font-size: 15pt; }
    h1 { flex: none; color: ${colors.brandDark}; }
    dl { display: flex; justify-content: space-between; gap: 16pt; margin: 10pt 0; }
    dl div + div { flex: none; }
    dt, small, .legend { color: ${colors.muted}; font-size: 8pt; }
    dd { margin: 0; font-weight: bold; }
    small { display: block; }
    .verdict { margin: 0 0 10pt; padding: 8pt 10pt; background: ${tones.blue.tint}; font-size: 11pt; font-weight: bold; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 3.5pt 5pt; border-bottom: 0.5pt solid ${colors.rule}; text-align: start; vertical-align: top; }
    th { border-bottom: 1pt solid ${colors.brand}; color: ${colors.brandDark}; white-space: nowrap; }
    td:first-child { white-space: nowrap; }
    .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    .account td:first-child { border: 0; color: ${colors.muted}; font-size: 8pt; white-space: normal; }
    .end td { background: ${colors.page}; font-weight: bold; }
`;

/** A name keeps its own direction, whatever the page's. */
const text = value => `<bdi>${escapeHtml(value ?? "")}</bdi>`;

/** The statement as a printable page. The party and the headings repeat on each sheet. */
export const statementHtml = (statement, format) => {
    const { headings, currency } = statement;
    const amountCell = (line, column) => {
        const isBlank =
            column !== "balance" && typeof line[column] !== "bigint";
        const amount = isBlank
            ? ""
            : format.money(line[column], currency, { exact: true });
        return `<td class="amount">${amount}</td>`;
    };
    const row = (line, look = "") =>
        [
            `<tr class="${look}"><td>${line.date ? escapeHtml(format.day(line.date)) : ""}</td>`,
            `<td>${escapeHtml(line.name)}${line.note ? `<small>${escapeHtml(line.note)}</small>` : ""}</td>`,
            `<td>${text(line.number)}</td>`,
            ...AMOUNTS.map(column => amountCell(line, column)),
            "</tr>",
        ].join("");
    const heading = column =>
        `<th class="${AMOUNTS.includes(column) ? "amount" : ""}">${escapeHtml(headings[column])}</th>`;
    const fact = ([name, value]) =>
        `<div><dt>${escapeHtml(name)}</dt><dd>${text(value)}</dd></div>`;

    return `<!doctype html>
<html lang="${format.language}" dir="${format.isRtl ? "rtl" : "ltr"}">
<head><meta charset="utf-8"><title>${escapeHtml(statement.title)}</title><style>${STYLE}</style></head>
<body>
<header><h2>${text(statement.company)}</h2><h1>${escapeHtml(statement.title)}</h1></header>
<dl>${statement.facts.map(fact).join("")}</dl>
<p class="verdict">${escapeHtml(statement.verdict)}</p>
<table>
<thead><tr class="account"><td colspan="6">${text(statement.party)} · ${text(currency)}</td></tr><tr>${["date", "name", "number", ...AMOUNTS].map(heading).join("")}</tr></thead>
<tbody>${row(statement.opening, "end")}${statement.lines.map(line => row(line)).join("")}${row(statement.closing, "end")}</tbody>
</table>
<p class="legend">${escapeHtml(statement.legend)}</p>
</body>
</html>`;
};

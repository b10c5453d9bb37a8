// A statement's content, which the PDF and the CSV lay out. It reads oldest first, and in
// debit and credit as the company's books have them, since the party reads it too.
import { sideOf, signOfKind } from "../../../core/balances";
import { toCsv } from "../../../core/csv";
import { abs, sum, toUnits } from "../../../core/money";
import { operationNameKey } from "../../Components/operationLook";
import { openingKey } from "./LedgerEnds";
import { movementNote } from "./movementText";

const BIDI_MARKS = /[\u2066-\u2069]/g;

const lineOf = (row, { party, currency }, t, format) => {
    const debit = toUnits(row.change) * signOfKind(party.kind);
    return {
        date: row.date,
        name: t(operationNameKey(row)),
        number: row.number,
        note: movementNote(row, currency, t, format),
        debit: debit > 0n ? debit : null,
        credit: debit < 0n ? -debit : null,
        balance: toUnits(row.balance),
    };
};

const namesOn = (side, company, party) =>
    side === "receivable"
        ? { debtor: party.name, creditor: company.name }
        : { debtor: company.name, creditor: party.name };

const verdictOf = ({ party, currency, closing }, company, t, format) => {
    if (closing === null) return t("balances.ledger.unknown", { currency });
    const side = sideOf(party.kind, toUnits(closing));
    if (!side) return t("balances.nothing.either", { currency });
    const amount = format.money(abs(toUnits(closing)), currency, {
        exact: true,
        code: true,
    });
    return t("balances.statement.owes", {
        ...namesOn(side, company, party),
        // The figure and its currency stay on one line.
        amount: amount.replace(" ", "\u00A0"),
    });
};

/** `reply` is the server's statement, and `period` the words for its range. */
export const describeStatement = (reply, { company, period, t, format }) => {
    const { party, currency } = reply;
    const lines = reply.items
        .map(row => lineOf(row, reply, t, format))
        .reverse();
    const totalOf = column => sum(lines.map(line => line[column] ?? 0n));
    return {
        title: t("balances.statement.title"),
        company: company.name,
        party: party.name,
        currency,
        facts: [
            [t(`balances.${party.kind}.one`), party.name],
            [t("balances.ranges.title"), period],
            [t("common.currency"), currency],
            [t("balances.statement.asOf"), format.dateTime(reply.lastSyncAt)],
        ],
        headings: Object.fromEntries(
            [
                "date",
                "name",
                "number",
                "debit",
                "credit",
                "balance",
                "note",
            ].map(column => [column, t(`balances.statement.${column}`)]),
        ),
        opening: {
            name: t(openingKey(reply)),
            balance: toUnits(reply.opening),
        },
        lines,
        closing: {
            name: t("balances.statement.closing"),
            debit: totalOf("debit"),
            credit: totalOf("credit"),
            balance: toUnits(reply.closing),
        },
        verdict: verdictOf(reply, company, t, format),
        legend: t(
            "balances.statement.legend",
            namesOn(sideOf(party.kind, 1n), company, party),
        ),
    };
};

export const statementCsv = statement => {
    const { title, company, facts, headings, opening, lines, closing } =
        statement;
    const columns = Object.keys(headings);
    const dated = lines.map(line => ({
        ...line,
        date: line.date.slice(0, 16).replace("T", " "),
    }));
    const rows = [
        [title, company],
        ...facts,
        [],
        ...[headings, opening, ...dated, closing].map(line =>
            columns.map(column => line[column]),
        ),
        [],
        [statement.verdict],
        [statement.legend],
    ];
    // Excel draws direction marks as boxes.
    const plain = cell =>
        typeof cell === "string"
            ? cell.replace(BIDI_MARKS, "")
            : (cell ?? null);
    return toCsv(rows.map(row => columns.map((_, place) => plain(row[place]))));
};

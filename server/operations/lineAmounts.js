import { abs, multiply } from "../../core/money.js";
import { movedQuantities } from "../../core/salesRate.js";
import { unpackLines } from "../sync/packing.js";

/** An operation's lines with their amounts. In a return, however it was written, both are negative. */
export const linesWithAmounts = ({ lines: packed, total }) => {
    const lines = unpackLines(packed);
    movedQuantities(lines, total).forEach((moved, index) => {
        const line = lines[index];
        if (moved !== line.qty) {
            line.qty = moved;
            line.price = abs(line.price);
        }
        line.amount = multiply(line.qty, line.price);
    });
    return lines;
};

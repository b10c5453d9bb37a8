const OVERSIZED = -(2n ** 63n);

/** A typed array with room for `length` values, holding those of `array`. */
export const lengthened = (array, length) => {
    const longer = new array.constructor(length);
    longer.set(array);
    return longer;
};

/** A column of exact amounts. The rare one that passes 64 bits is kept aside. */
export class Amounts {
    #values;
    #oversized = new Map();

    constructor(length = 0) {
        this.#values = new BigInt64Array(length);
    }

    lengthen(length) {
        this.#values = lengthened(this.#values, length);
    }

    get(at) {
        const amount = this.#values[at];
        return this.#oversized.size > 0 && amount === OVERSIZED
            ? this.#oversized.get(at)
            : amount;
    }

    set(at, amount) {
        const fits = amount > OVERSIZED && amount < -OVERSIZED;
        this.#values[at] = fits ? amount : OVERSIZED;
        if (fits) this.#oversized.delete(at);
        else this.#oversized.set(at, amount);
    }
}

// A day's or a period's figures in one currency, in units:
// `{ sales, purchases, expenses, profit, profitEstimated }`.

export const METRICS = ["sales", "purchases", "expenses", "profit"];

export const ZERO_FIGURES = {
    sales: 0n,
    purchases: 0n,
    expenses: 0n,
    profit: 0n,
    profitEstimated: false,
};

/** A profit that the desktop program sent wins, even a zero. */
export const dayFigures = ({ sales, purchases, expenses, profit = null }) => ({
    sales,
    purchases,
    expenses,
    profit: profit ?? sales - purchases - expenses,
    profitEstimated: profit === null,
});

export const addFigures = (a, b) => ({
    sales: a.sales + b.sales,
    purchases: a.purchases + b.purchases,
    expenses: a.expenses + b.expenses,
    profit: a.profit + b.profit,
    profitEstimated: a.profitEstimated || b.profitEstimated,
});

/** The stretches of known values, each a list of indexes. A null breaks the line. */
export const runsOf = values => {
    const runs = [];
    values.forEach((value, index) => {
        if (value === null) return;
        if (index === 0 || values[index - 1] === null) runs.push([]);
        runs[runs.length - 1].push(index);
    });
    return runs;
};

const pointAt = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const linePath = (runs, values, { x, y }) =>
    runs
        .map(
            run =>
                `M${run.map(index => pointAt(x(index), y(values[index]))).join("L")}`,
        )
        .join("");

/** The shape between each run and the zero line. */
export const areaPath = (runs, values, geometry) =>
    runs
        .map(run => {
            const foot = index => pointAt(geometry.x(index), geometry.zeroY);
            const line = linePath([run], values, geometry);
            return `${line}L${foot(run[run.length - 1])}L${foot(run[0])}Z`;
        })
        .join("");

/** Runs cut into the `firm` stretches, and the `open` steps that touch an unfinished point. */
export const splitRuns = (runs, unfinished) => {
    const firm = [];
    const open = [];
    for (const run of runs) {
        firm.push([run[0]]);
        for (const index of run.slice(1)) {
            if (unfinished.includes(index) || unfinished.includes(index - 1)) {
                open.push([index - 1, index]);
                firm.push([]);
            }
            firm[firm.length - 1].push(index);
        }
    }
    return { firm, open };
};

/** A company with something on every tab. `size` is how many materials it has. */
export const addShop = async (server, size = 1) => {
    const company = await server.addCompany();
    await server.sync(company, {
        stores: [{ id: "s1", name: "Main" }],
        summaries: [{ date: "2026-03-10", currency: "USD", sales: "4321" }],
        parties: [
            { id: "p1", kind: "client", name: "Corner Shop", balanceA: "500" },
        ],
        materials: Array.from({ length: size }, (_, index) => ({
            id: `m${index}`,
            storeId: "s1",
            name: `Rice ${String(index).padStart(4, "0")}`,
            qty: index === 0 ? "4" : "40",
            currency: "USD",
        })),
    });
    return company;
};

/** A store that has not been synced yet goes by its id. */
export const storeName = (company, storeId) =>
    company.stores.find(store => store.id === storeId)?.name ?? storeId;

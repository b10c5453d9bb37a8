import { create } from "zustand";

/** The company that the user last picked. It may since have been lost. */
export const useCompanyChoice = create(() => ({ companyId: null }));

import { partyRoutes } from "./partyRoutes.js";
import { summaryRoutes } from "./summaryRoutes.js";

export const member = app => {
    partyRoutes(app);
    summaryRoutes(app);
};

import { inboxRoutes } from "./inboxRoutes.js";
import { pushRoutes } from "./pushRoutes.js";

export { member } from "./preferenceRoutes.js";

export const customer = app => {
    inboxRoutes(app);
    pushRoutes(app);
};

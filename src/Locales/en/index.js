// Imports here carry ".js" because the browser tests load these texts in plain Node.
import { mergeTexts } from "../merge.js";
import alerts from "./alerts.js";
import auth from "./auth.js";
import balances from "./balances.js";
import shared from "./common.js";
import dashboard from "./dashboard.js";
import errors from "./errors.js";
import materials from "./materials.js";
import operations from "./operations.js";
import settings from "./settings.js";
import support from "./support.js";

export default mergeTexts(shared, errors, {
    alerts,
    auth,
    balances,
    dashboard,
    materials,
    operations,
    settings,
    support,
});

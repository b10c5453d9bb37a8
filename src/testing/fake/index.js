import alerts from "./alerts";
import balances from "./balances";
import base from "./base";
import dashboard from "./dashboard";
import materials from "./materials";
import operations from "./operations";
import support from "./support";

export const FAKE_ROUTES = [
    base,
    dashboard,
    operations,
    balances,
    materials,
    alerts,
    support,
].flat();

// How subjects keep their own tables in step with the rest. A subject's hooks.js exports
// any of these, and each runs inside the transaction of its cause, with the company locked:
//
// - onOperations(trx, { company, changes }): a batch of `{ before, after }` table rows was
//   written. Either side may be null. The sync's other parts are already in place.
// - afterSync(trx, { company, changes, counts, now }): `changes` has such pairs for stores,
//   summaries, parties and materials. It also runs for a sync that changed nothing.
// - onLink(trx, { company, userId, now }): a member has joined.
// - onPremiumChange(trx, { company, now })
//
// One more runs by itself, about once a minute on every server: chore({ database, jobs, now }).
import * as alerts from "./alerts/hooks.js";
import * as auth from "./auth/hooks.js";
import * as balances from "./balances/hooks.js";
import * as materials from "./materials/hooks.js";
import * as operations from "./operations/hooks.js";
import * as summaries from "./summaries/hooks.js";
import * as tickets from "./tickets/hooks.js";

const SUBJECTS = [
    auth,
    summaries,
    operations,
    balances,
    materials,
    alerts,
    tickets,
];

export const hooksNamed = name =>
    SUBJECTS.flatMap(subject => subject[name] ?? []);

export const runHook = async (name, trx, event) => {
    for (const hook of hooksNamed(name)) await hook(trx, event);
};

// Who may call what. Every check reads the database, so a revocation holds at once on
// every server.
import { COMPANY_COLUMNS } from "../companies/companies.js";
import { isStorableText } from "../../core/text.js";
import { precompiled } from "../database/precompiled.js";
import { ApiError, forbidden, notFound } from "../errors.js";
import { hashSecret } from "./secrets.js";

const unauthorized = what =>
    new ApiError(401, "unauthorized", `Send a valid ${what} as the bearer.`);

export const bearerHash = ({ headers }) =>
    hashSecret(/^Bearer +(\S+)$/i.exec(headers.authorization)?.[1] ?? "");

const sessionUser = (db, slot) =>
    db
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.userId")
        .where("tokenHash", "=", slot("tokenHash"));

const findUser = precompiled((db, slot) =>
    sessionUser(db, slot).selectAll("users"),
);

const findMember = precompiled((db, slot) =>
    sessionUser(db, slot)
        .leftJoin("memberships", join =>
            join
                .onRef("memberships.userId", "=", "users.id")
                .on("memberships.companyId", "=", slot("companyId")),
        )
        .leftJoin("companies", "companies.id", "memberships.companyId")
        .select(["users.id as userId", "role", ...COMPANY_COLUMNS]),
);

const findSyncingCompany = precompiled((db, slot) =>
    db
        .selectFrom("companies")
        .select(["id", "timeZone"])
        .where("syncKeyHash", "=", slot("keyHash")),
);

const refuseAgent = ({ role }) => {
    if (role === "agent") throw forbidden("Agents can only work on tickets.");
};

const checkUser = async request => {
    const [user] = await findUser(request.server.database.db, {
        tokenHash: bearerHash(request),
    });
    if (!user) throw unauthorized("session token");
    request.user = user;
};

const checkCustomer = async request => {
    await checkUser(request);
    refuseAgent(request.user);
};

const checkMember = async request => {
    const { companyId } = request.params;
    const [row] = await findMember(request.server.database.db, {
        tokenHash: bearerHash(request),
        companyId: isStorableText(companyId) ? companyId : "",
    });
    if (!row) throw unauthorized("session token");
    const { userId, role, ...company } = row;
    refuseAgent(row);
    if (company.id === null) throw notFound("company among yours");
    request.user = { id: userId, role };
    request.company = company;
};

const checkSyncKey = async request => {
    const [company] = await findSyncingCompany(request.server.database.db, {
        keyHash: bearerHash(request),
    });
    if (!company) throw unauthorized("sync key");
    request.company = company;
};

/** The kinds of caller, by the name under which a routes.js exports its plugin for them. */
export const ACCESS = {
    anyone: {},
    user: { check: checkUser, security: "session" },
    customer: { check: checkCustomer, security: "session" },
    member: {
        check: checkMember,
        security: "session",
        prefix: "/companies/:companyId",
    },
    sync: { check: checkSyncKey, security: "syncKey" },
};

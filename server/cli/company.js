import { InvalidArgumentError } from "commander";
import { isTimeZone } from "../../core/days.js";
import { printList, printRecord, recordCommand, transact } from "./records.js";

const admin = async (mode, name, ...args) => {
    const actions = await import("../companies/admin.js");
    return transact(mode, trx => actions[name](trx, ...args, Date.now()), {
        mayCreate: name === "addCompany",
    });
};

const checked = (isValid, advice, convert) => text => {
    if (!isValid(text)) throw new InvalidArgumentError(advice);
    return convert(text);
};

const name = checked(
    text => text.trim() !== "" && text.length <= 200,
    "A name has 1 to 200 characters.",
    text => text.trim(),
);
const currency = checked(
    text => /^[a-z]{3}$/i.test(text),
    "Use a three-letter code, like USD.",
    text => text.toUpperCase(),
);
const timeZone = checked(
    isTimeZone,
    "Use an IANA name, like Asia/Baghdad.",
    // Phones know a zone only by its proper spelling.
    text =>
        new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions()
            .timeZone,
);
const trueOrFalse = checked(
    text => /^(true|false)$/i.test(text),
    "Use true or false.",
    text => text.toLowerCase() === "true",
);

const printSecret = (record, options) => {
    printRecord(record, options);
    if (!options.json) {
        console.error(
            "Keep this now: secrets are stored hashed and shown once.",
        );
    }
};

export const addCompanyCommands = program => {
    const company = program.command("company").description("manage companies");

    recordCommand(company, "add", "add a company and print its secrets")
        .requiredOption("--name <name>", "as the owner sees it", name)
        .requiredOption("--currency-a <code>", "of balanceA", currency)
        .option("--currency-b <code>", "of balanceB", currency)
        .requiredOption("--time-zone <zone>", "where its days start", timeZone)
        .option("--premium", "allow balance watches")
        .option("--customer-code <code>", "share another company's code")
        .action(async options =>
            printSecret(await admin("write", "addCompany", options), options),
        );

    recordCommand(
        company,
        "list",
        "list companies, with their last sync and last sync error",
    ).action(async options =>
        printList(await admin("read", "listCompanies"), options),
    );

    recordCommand(company, "set <id>", "change a company")
        .option("--premium <true|false>", "allow balance watches", trueOrFalse)
        .option("--name <name>", "as the owner sees it", name)
        .action(async (id, options, command) => {
            if (options.premium === undefined && options.name === undefined) {
                command.error("error: give --premium or --name");
            }
            printRecord(
                await admin("write", "setCompany", id, options),
                options,
            );
        });

    recordCommand(
        company,
        "rotate-code <id>",
        "replace the customer code, for every company that shares it",
    ).action(async (id, options) =>
        printSecret(await admin("write", "rotateCode", id), options),
    );

    recordCommand(company, "rotate-key <id>", "replace the sync key").action(
        async (id, options) =>
            printSecret(await admin("write", "rotateKey", id), options),
    );
};

export const addMemberCommands = program => {
    const member = program
        .command("member")
        .description("manage who can read a company");

    recordCommand(member, "list <id>", "list a company's members").action(
        async (id, options) =>
            printList(await admin("read", "listMembers", id), options),
    );

    recordCommand(
        member,
        "revoke <id> <contact>",
        "end a member's access, and replace the customer code",
    ).action(async (id, contact, options) =>
        printSecret(await admin("write", "revokeMember", id, contact), options),
    );
};

#!/usr/bin/env node
import { Command } from "commander";
import { VERSION } from "../version.js";
import { addAgentCommands } from "./agent.js";
import { addCompanyCommands, addMemberCommands } from "./company.js";
import { addDemoCommand } from "./demo.js";
import { addPushCommand } from "./push.js";
import { addServeCommand } from "./serve.js";
import { addStorageCommands } from "./storage.js";

const program = new Command("sales-portal")
    .description("Run and administer the Sales Portal server")
    .version(VERSION)
    .showHelpAfterError("(add --help for usage)");

addServeCommand(program);
addDemoCommand(program);
addCompanyCommands(program);
addMemberCommands(program);
addAgentCommands(program);
addPushCommand(program);
addStorageCommands(program);

try {
    await program.parseAsync();
} catch (error) {
    // A refused connection to several addresses has a code but no message.
    console.error(`error: ${error.message || error.code}`);
    process.exitCode = 1;
}

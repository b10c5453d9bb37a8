import { addAgent, listAgents, removeAgent } from "../auth/users.js";
import { printList, printRecord, recordCommand, transact } from "./records.js";

const changeRole = change => async (contact, options) => {
    const { id, authSubject, role } = await transact("write", trx =>
        change(trx, contact, Date.now()),
    );
    printRecord({ id, contact: authSubject, role }, options);
};

export const addAgentCommands = program => {
    const agent = program.command("agent").description("manage support agents");

    recordCommand(
        agent,
        "add <contact>",
        "make someone an agent, who sees all tickets and no business data",
    ).action(changeRole(addAgent));

    recordCommand(
        agent,
        "remove <contact>",
        "end an agent's access and sign them out",
    ).action(changeRole(removeAgent));

    recordCommand(agent, "list", "list the agents").action(async options =>
        printList(await transact("read", listAgents), options),
    );
};

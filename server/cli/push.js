/** `sales-portal push`. Its readers are loaded only when it runs. */
export const addPushCommand = program =>
    program
        .command("push")
        .description(
            "upload a desktop program's exported tables, with the key in SYNC_KEY",
        )
        .argument("<folder>", "the folder of .csv, .tsv or .xlsx files")
        .option("--server <url>", "the portal's address")
        .option(
            "--mapping <file>",
            "the mapping (default: FOLDER/mapping.json)",
        )
        .option("--dry-run", "check the files and print totals; send nothing")
        .option("--json", "print JSON: the snapshot itself with --dry-run")
        .option("--complete", "remove what the export no longer holds")
        .option(
            "--confirm-removal",
            "let --complete remove most of a part's rows",
        )
        .action(async (folder, options) => {
            const { runPush } = await import("../push/run.js");
            process.exitCode = await runPush(folder, options);
        });

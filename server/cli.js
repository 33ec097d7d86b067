#!/usr/bin/env node
import "dotenv/config";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { optionsFrom } from "./config/config.js";
import { backUp } from "./operations/backup.js";
import { moveToMysql } from "./operations/move.js";
import { restore } from "./operations/restore.js";
import { runCommand, serve } from "./serve.js";
import { SetupError } from "./utils/setupError.js";

const USAGE = `Usage: coop-erp COMMAND

  start          Serve the API and the app.
  backup FILE    Write the database, documents and secret to FILE. The server may be running.
  restore FILE   Restore FILE into an empty data folder.
  move           Move a SQLite installation onto DATABASE_URL.

Data is kept in DATA_DIR, else in the folder given by --data, else in ~/.coop-erp.
PORT, HOST and DATABASE_URL are read too, also from a file .env in this folder.`;

// Each takes the options, then its own arguments.
const COMMANDS = {
  start: (options) => serve(options),
  async backup(options, file) {
    await backUp(options, resolve(file));
    console.log(`Backed up to ${resolve(file)}. It holds the secret and everyone's records: keep it private.`);
  },
  async restore(options, file) {
    const { made_at } = await restore(options, resolve(file));
    console.log(`Restored the backup of ${made_at} into ${options.dataDir}.`);
  },
  async move(options) {
    await moveToMysql(options);
    console.log("Moved. From now on, start with the same DATABASE_URL and data folder.");
  },
};

await runCommand(() => {
  const flags = { data: { type: "string" }, help: { type: "boolean", short: "h" } };
  const { values, positionals } = parseArgs({ options: flags, strict: false });
  if (values.help) return console.log(USAGE);
  const [name, ...args] = positionals;
  const hasBadFlag = Object.entries(values).some(([flag, value]) => typeof value !== flags[flag]?.type);
  if (hasBadFlag || !Object.hasOwn(COMMANDS, name) || COMMANDS[name].length !== args.length + 1) {
    throw new SetupError(USAGE);
  }
  return COMMANDS[name](optionsFrom(process.env, values.data ?? join(homedir(), ".coop-erp")), ...args);
});

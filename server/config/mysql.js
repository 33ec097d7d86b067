// MySQL, MariaDB or a Galera cluster, whose nodes are listed with commas: mysql://user:password@one:3306,two:3306/name
import { setTimeout as pause } from "node:timers/promises";
import { ConnectionError, Sequelize, Transaction } from "sequelize";
import { SetupError } from "../utils/setupError.js";

const DEADLOCK = 1213;
const MAX_ATTEMPTS = 30;

function readAddress(databaseUrl) {
  const [, start, hosts, rest] = /^(\w+:\/\/(?:.*@)?)([^/@]+)(\/.+)$/.exec(databaseUrl) ?? [];
  const urls = hosts?.split(",").map((host) => start.replace(/^mariadb:/, "mysql:") + host + rest);
  if (!urls?.every((url) => URL.canParse(url))) {
    throw new SetupError("DATABASE_URL must look like mysql://user:password@host:3306/database");
  }
  const nodeOf = ({ hostname, port }) => ({ host: hostname.replace(/^\[|\]$/g, ""), port: Number(port || 3306) });
  return { firstUrl: urls[0], nodes: urls.map((url) => nodeOf(new URL(url))) };
}

/** On a cluster, makes each read wait for what other nodes have committed, and fails on a node that is cut off. */
async function readInStep(connection) {
  const [[galera]] = await connection.promise().query("SHOW VARIABLES LIKE 'wsrep_on'");
  if (galera?.Value !== "ON") return;
  await connection.promise().query("SET SESSION wsrep_sync_wait = 1");
  await connection.promise().query("SELECT COUNT(*) FROM information_schema.schemata");
}

/** Stays with one node for as long as it answers, since writers on different nodes clash. */
function connectToAnyOf(nodes, manager) {
  const connect = manager.connect.bind(manager);
  let preferred = 0;
  manager.connect = async (config) => {
    const first = preferred;
    let failure;
    for (const offset of nodes.keys()) {
      const index = (first + offset) % nodes.length;
      let connection;
      try {
        connection = await connect({ ...config, ...nodes[index] });
        await readInStep(connection);
        preferred = index;
        return connection;
      } catch (error) {
        connection?.destroy();
        failure = error instanceof ConnectionError ? error : new ConnectionError(error);
      }
    }
    throw failure;
  };
}

export async function openMysql(databaseUrl, options) {
  const { firstUrl, nodes } = readAddress(databaseUrl);
  const sequelize = new Sequelize(firstUrl, {
    ...options,
    dialectOptions: { charset: "utf8mb4", connectTimeout: 3000 },
    isolationLevel: Transaction.ISOLATION_LEVELS.READ_COMMITTED,
    // Connections are renewed now and then, so that none stays for ever on a node that has left its cluster.
    pool: { max: 10, acquire: 10_000, maxUses: 1000 },
  });
  connectToAnyOf(nodes, sequelize.connectionManager);
  await sequelize.authenticate();

  // A Galera node reports a clash with another node's commit as a deadlock, having rolled back.
  async function transact(work, attempt = 1) {
    try {
      return await sequelize.transaction(work);
    } catch (error) {
      if (error.parent?.errno !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
      await pause(Math.random() * 10 * attempt);
      return transact(work, attempt + 1);
    }
  }
  return { sequelize, transact };
}

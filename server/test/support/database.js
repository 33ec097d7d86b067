import { createHash, randomUUID } from "node:crypto";
import { createConnection } from "mysql2/promise";

/** Makes a database, if it is new, on a MySQL server whose address has no database name. Gives its address. */
export async function createDatabase(serverUrl, name) {
  const connection = await createConnection(serverUrl);
  await connection.query(`CREATE DATABASE IF NOT EXISTS ${name}`).finally(() => connection.end());
  return `${serverUrl}/${name}`;
}

/** With TEST_DATABASE_SERVER set, a database there: a new one, or the same again for the same data folder. */
export function testDatabaseUrl(dataDir = randomUUID()) {
  const serverUrl = process.env.TEST_DATABASE_SERVER;
  return (
    serverUrl && createDatabase(serverUrl, `test_${createHash("sha256").update(dataDir).digest("hex").slice(0, 16)}`)
  );
}

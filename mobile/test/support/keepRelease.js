// Writes this version's data folder, backup and device store, with invented records, for later releases to open.
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";
import { daysAfter, finalWrites, inventFederation, keepingIds, keptIdFields } from "@cooperative-erp/domain";
import * as tar from "tar";
import { backUp } from "../../../server/operations/backup.js";
import { writeRecords } from "../../../server/services/records.service.js";
import { startTestServer, upsert } from "../../../server/test/support/index.js";
import { aMeeting, aResolution, uploadForm } from "../../../server/test/support/rows.js";
import { createPhone } from "./phone.js";
import { booksOnPhone, booksOnServer, filesOf, TRAINEE_PHONE } from "./releases.js";

const FILE = "%PDF-1.7\nAn invented resolution";

const { version } = JSON.parse(await readFile(new URL("../../../package.json", import.meta.url)));
const files = filesOf(version);
await rm(dirname(files.backup), { recursive: true, force: true });
await mkdir(dirname(files.backup), { recursive: true });

const dataDir = await mkdtemp(join(tmpdir(), "release-"));
const server = await startTestServer({ dataDir });
const client = await server.signIn(TRAINEE_PHONE);
const day = server.ctx.today();
const [product] = await client.rows("loan_products");
const invented = finalWrites(inventFederation({ seed: 1, day: daysAfter(day, -1), product, voCount: 1 }));
await writeRecords(server.ctx, { blockId: client.user.block_id, actor: client.user }, async (tx) => {
  for (const { table, row } of keepingIds(invented, (digits) => keptIdFields(digits, client.id_salt))) {
    await tx.put(table, row);
  }
});

const cbos = await client.rows("cbos");
const cbo = cbos.find(({ type }) => type === "SHG");
const document = { ...aResolution(cbo), size_bytes: FILE.length };
await client.save(upsert("documents", document));
const { remote_key } = (await client.post("/documents", uploadForm(document, FILE))).data;

const scope = { cboIds: cbos.map(({ id }) => id), day };
const phone = await (await createPhone(server)).signIn(TRAINEE_PHONE);
await phone.device.download(scope.cboIds);
await phone.sync();
// Left unsent, as on a phone that is updated while out of signal.
await phone.save("meetings", aMeeting({ cbo, members: await phone.view.list("members", cbo.id) }, { date: day }));

const expected = {
  ...scope,
  idSalt: client.id_salt,
  document: { remote_key, text: FILE },
  unsentIn: cbo.id,
  server: await booksOnServer(client, scope),
  phone: await booksOnPhone(phone, scope),
};
await writeFile(files.expected, gzipSync(JSON.stringify(expected)));
await writeFile(files.device, gzipSync(JSON.stringify([...phone.disk.values])));
await server.close();
await backUp({ dataDir }, files.backup);
await tar.create({ file: files.dataFolder, cwd: dataDir, gzip: true, portable: true }, ["."]);
await rm(dataDir, { recursive: true });
console.log(`Wrote ${dirname(files.backup)}`);

// What is kept of a release, and how it is read back.
import { join } from "node:path";
import { buildBooks, ledgerLines, loadBookFacts, sortBy } from "@cooperative-erp/domain";

export const RELEASES = join(import.meta.dirname, "../releases");
export const TRAINEE_PHONE = "9000000011";

export const filesOf = (version) => ({
  dataFolder: join(RELEASES, version, "data.tar.gz"),
  backup: join(RELEASES, version, "backup.tar.gz"),
  device: join(RELEASES, version, "device.json.gz"),
  expected: join(RELEASES, version, "expected.json.gz"),
});

async function forEachCbo(cboIds, read) {
  const found = {};
  for (const id of cboIds) found[id] = await read(id);
  return JSON.parse(JSON.stringify(found));
}

export const booksOnServer = (client, { cboIds, day }) =>
  forEachCbo(cboIds, async (id) => (await client.get(`/cbos/${id}/books?as_of=${day}`)).data);

export const booksOnPhone = (phone, { cboIds, day }) =>
  forEachCbo(cboIds, async (id) => {
    const { postings, outstanding, par30 } = buildBooks(await loadBookFacts(phone.view, id), day);
    return { lines: sortBy(ledgerLines(postings), (line) => line.id), outstanding, par30 };
  });

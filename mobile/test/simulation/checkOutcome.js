import assert from "node:assert/strict";
import {
  buildBooks,
  dayAt,
  indexById,
  ledgerLines,
  loadBookFacts,
  rowOfChange,
  sumBy,
  TABLES,
} from "@cooperative-erp/domain";
import { OPENING_CASH } from "../support/scenes.js";

const CBO_TABLES = TABLES.filter(({ scope }) => scope === "cbo").map(({ table }) => table);

async function readServer(office, cbos) {
  const rows = new Map();
  for (let page = { more: true, next_since: 0 }; page.more;) {
    page = await office.post("/sync/pull", { since: page.next_since, cbos });
    for (const change of page.changes.filter(({ table }) => CBO_TABLES.includes(table))) {
      if (change.op === "delete") rows.delete(change.row_id);
      else rows.set(change.row_id, change);
    }
  }
  return rows;
}

const balanceOf = (lines, account) =>
  sumBy(
    lines.filter((line) => !account || line.account === account),
    (line) => line.credit - line.debit,
  );

/** Nothing saved is missing or doubled, every phone matches the server, and the books balance. */
export async function checkOutcome({ office, phones, promises, groups }) {
  const held = await Promise.all(phones.map((phone) => phone.view.heldCboIds()));
  const serverRows = await readServer(office, [...new Set(held.flat())]);
  promises.check(serverRows);

  const changes = [...serverRows.values()];
  for (const [index, phone] of phones.entries()) {
    for (const table of CBO_TABLES) {
      const expected = changes.filter((change) => change.table === table && held[index].includes(change.home));
      assert.deepEqual(
        indexById(await phone.view.list(table)),
        indexById(expected.map(rowOfChange)),
        `Phone ${index + 1} differs in ${table}`,
      );
    }
  }

  for (const { cbo } of groups) {
    const lines = ledgerLines(buildBooks(await loadBookFacts(phones[0].view, cbo.id), dayAt(Date.now())).postings);
    const meetings = changes.filter(
      ({ table, home, payload }) => table === "meetings" && home === cbo.id && payload.status === "submitted",
    );
    const saved = sumBy(
      meetings.flatMap(({ payload }) => payload.entries),
      (entry) => entry.savings,
    );
    assert.equal(balanceOf(lines), 0, "The books do not balance");
    assert.equal(balanceOf(lines, "savings_held"), saved, "The savings in the books are not those of the meetings");
    const repaid = changes.filter(({ table, home }) => table === "repayments" && home === cbo.id);
    const cash = OPENING_CASH + saved + sumBy(repaid, ({ payload }) => payload.amount);
    assert.equal(-balanceOf(lines, "cash"), cash, "The cash in the books is not what was paid in");
  }
}

// What people do on a phone, through the app's own store.
import assert from "node:assert/strict";
import { newId } from "@cooperative-erp/domain";
import { readConflict, resolveConflict } from "../../src/services/sync/conflicts.js";
import { removeCbos } from "../../src/services/sync/download.js";
import { retryOps } from "../../src/services/sync/repairs.js";
import { settle } from "../support/phone.js";
import { daysAgo, newCbo, newMeeting, newMember } from "../support/scenes.js";
import { MARKED_FIELDS } from "./promises.js";

/** Gives "done", "refused" if the app said no, or "killed" if it died first. */
export async function attempt(phone, work) {
  let outcome;
  work.then(
    () => (outcome = { word: "done" }),
    (error) => (outcome = { word: "refused", error }),
  );
  while (!outcome && !phone.run.isDead) await settle();
  if (outcome?.error && !outcome.error.problems) throw outcome.error;
  return outcome?.word ?? "killed";
}

export async function reopen(phone) {
  Object.assign(phone.disk, { killAfter: Infinity, capacity: Infinity });
  phone.openForm = undefined;
  await phone.restart();
  if (!phone.session.user) await phone.signIn(phone.number);
}

export function createPeople({ random, promises, groups, tally, restores }) {
  let markCount = 0;
  const marked = (table, row) => ({
    ...row,
    [MARKED_FIELDS[table]]: `${row[MARKED_FIELDS[table]] ?? ""}#${++markCount}`,
  });

  async function save(phone, ...writes) {
    const idOf = (write) => write.remove ?? write.row.id;
    // The screens open only CBOs that are on the phone.
    const [held, home] = [await phone.view.heldCboIds(), writes[0].row?.cbo_id];
    if (home && !held.includes(home)) return;
    // She cannot have two forms open on one record.
    if (writes.some((write) => idOf(write) === phone.openForm?.row.id)) phone.openForm = undefined;
    const earlier = new Set((await phone.ops()).map((op) => op.seq + op.row_id));
    const outcome = await attempt(phone, phone.store.saveRecords(writes));
    tally(`save ${outcome}`);
    if (outcome === "refused") return;
    if (outcome === "killed") {
      await reopen(phone);
      const added = (await phone.ops()).filter((op) => !earlier.has(op.seq + op.row_id));
      const landed = writes.filter((write) => added.some((op) => op.row_id === idOf(write)));
      if (landed.length === 0) return;
      assert.equal(landed.length, writes.length, "A kill left half a save");
    }
    writes.forEach((write) => promises.saved(phone, write));
  }

  async function someRow(phone, candidates) {
    const { table, id } = candidates.length > 0 ? random.pick(candidates) : {};
    const row = id && (await phone.view.get(table, id));
    return row && { table, row };
  }
  const ownDrafts = (phone) => promises.ownRows(phone).filter(({ row }) => row.status === "draft");

  async function settleConflict(phone, op) {
    const isShared = promises.isShared(op.row_id);
    // After a restore, each of a person's two phones may send its own copy of her row.
    assert.ok(isShared || restores, "A phone is in conflict with its own work");
    const conflict = await readConflict(phone.store, op);
    const choices = ["mine", "theirs", ...(conflict.differing.length > 0 ? [conflict.differing] : [])];
    const keep = isShared ? random.pick(choices) : promises.writerOf(op.row_id) === phone ? "mine" : "theirs";
    const { mine, theirs } = conflict;
    promises.chose(op.table, ...(keep === "theirs" ? [theirs, mine] : [mine, theirs]));
    phone.openForm = undefined;
    tally(`conflict ${await attempt(phone, resolveConflict(phone.store, conflict, keep))}`);
  }

  async function repair(phone) {
    const op = (await phone.ops()).find(({ state }) => state !== "queued");
    if (op?.state === "conflict") return settleConflict(phone, op);
    const row = op?.problems[0].code === "DATE_IN_FUTURE" && (await phone.view.get(op.table, op.row_id));
    if (op) tally(row ? "refusal fixed" : "error retried");
    if (row) return save(phone, { table: op.table, row: { ...row, date: daysAgo(2) } });
    return attempt(
      phone,
      retryOps(phone.store, (other) => other.problems[0].code !== "DATE_IN_FUTURE"),
    );
  }

  const actions = {
    meet: (phone) =>
      save(phone, {
        table: "meetings",
        row: newMeeting(random.pick(groups), {
          date: phone.store.today(),
          status: random.pick(["draft", "submitted"]),
        }),
      }),
    repay: (phone) =>
      save(phone, {
        table: "repayments",
        row: {
          id: newId(),
          loan_id: random.pick(groups).loanId,
          date: daysAgo(random.integer(1, 300)),
          amount: random.rupees(10, 200),
        },
      }),
    formGroup(phone) {
      const cbo = newCbo();
      return save(
        phone,
        { table: "cbos", row: cbo },
        { table: "members", row: newMember(cbo) },
        { table: "members", row: newMember(cbo) },
      );
    },
    async editOwn(phone) {
      const found = await someRow(phone, ownDrafts(phone));
      if (!found) return;
      const submits = found.table === "meetings" && random.chance(30);
      await save(phone, {
        table: found.table,
        row: { ...marked(found.table, found.row), ...(submits && { status: "submitted" }) },
      });
    },
    async deleteDraft(phone) {
      const found = await someRow(
        phone,
        [...ownDrafts(phone), ...promises.sharedRows()].filter(({ table }) => table === "meetings"),
      );
      if (!found) return;
      promises.chose(found.table, undefined, found.row);
      await save(phone, { table: found.table, remove: found.row.id });
    },
    async openForm(phone) {
      phone.openForm = await someRow(phone, promises.sharedRows());
    },
    async editShared(phone) {
      const found = phone.openForm ?? (await someRow(phone, promises.sharedRows()));
      if (found) await save(phone, { table: found.table, row: marked(found.table, found.row) });
    },
    removeGroup: (phone) => attempt(phone, removeCbos(phone.store, [random.pick(groups).cbo.id])),
    repair,
  };
  return actions;
}

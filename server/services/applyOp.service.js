// One pushed op: its shape, who may touch the row, its version, and then the shared rules.
import { definitionOf, isId, isSupervising, problemMessage, Refusal, refusal } from "@cooperative-erp/domain";
import { describeFault } from "../utils/describeFault.js";
import { isStorageFault } from "../utils/isStorageFault.js";
import { changeOf, rowOf } from "./recordFormat.service.js";

export const rejection = (code) => ({ status: "rejected", code, message: problemMessage({ code }), problems: [] });

function refused({ code, problems }) {
  const [first] = problems;
  return {
    status: "rejected",
    code,
    message: `${first.field ? `${first.field}: ` : ""}${problemMessage(first)}`,
    problems,
  };
}

export const isWellFormed = ({ table, row_id, op, version }) =>
  definitionOf(table) !== undefined &&
  isId(row_id) &&
  (op === "upsert" || op === "delete") &&
  Number.isSafeInteger(version) &&
  version >= 0;

const fitsOp = ({ payload, row_id }) =>
  typeof payload === "object" && payload !== null && !Array.isArray(payload) && (payload.id ?? row_id) === row_id;

/** Whether the stored copy may be shown to, or replaced by, the person acting. */
async function mayTouch(record, { actor, view, today }) {
  const definition = definitionOf(record.table_name);
  const [row, home] = [rowOf(record), record.home];
  if (!definition.mayRead({ actor, row })) return false;
  if (isSupervising(actor) || !home) return true;
  if (definition.scope === "user") return home === actor.id;
  if (record.table_name === "cbos" && record.deleted) return record.created_by === actor.id;
  for (const cboId of [home, ...(await definition.through({ row, before: row, home, actor, today, view }))]) {
    if (await view.reaches(cboId)) return true;
  }
  return false;
}

function conflict(record) {
  const change = changeOf(record);
  return { status: "conflict", server: { ...change.payload, ...change } };
}

async function apply(op, tx, { workingSet, foreignCboIds }) {
  if (op.op === "upsert" && !fitsOp(op)) return rejection("BAD_PAYLOAD");
  const stored = async () => (await workingSet.records(op.table, [op.row_id]))[0];
  const record = await stored();
  const isForeign = op.table === "cbos" && foreignCboIds.has(op.row_id);
  if (isForeign || (record && !(await mayTouch(record, tx)))) throw refusal("OUT_OF_SCOPE");
  if (!record && (op.version > 0 || op.op === "delete")) return rejection("ROW_UNKNOWN");
  if (op.op === "delete" && record.deleted) return { status: "ok", version: record.version };
  if (record && record.version !== op.version) return conflict(record);

  if (op.op === "delete") await tx.discard(op.table, op.row_id);
  else await tx.save(op.table, { ...op.payload, id: op.row_id });
  const saved = await stored();
  if (record && saved.home !== record.home) throw refusal("HOME_CHANGED");
  return { status: "ok", version: saved.version };
}

/** The op's result, less its id. An op that is not `ok` leaves nothing behind. */
export async function applyOp(ctx, op, tx, batch) {
  try {
    return await batch.allOrNothing(() => apply(op, tx, batch));
  } catch (error) {
    if (error instanceof Refusal) return refused(error);
    if (isStorageFault(error)) throw error;
    // One record that breaks a rule's code must not hold up the rest of the queue, or other people's pushes.
    ctx.config.log(`Could not check a row of ${op.table}: ${describeFault(error)}`);
    return rejection("UNPROCESSABLE");
  }
}

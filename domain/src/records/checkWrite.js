// The one gate for a write. The app runs it before saving, and the server again on every pushed op.
import { Refusal, refusal } from "./problem.js";
import { readRow } from "./readRow.js";
import { isSupervising } from "./roles.js";

async function reachesHome(definition, context) {
  const { actor, home, view } = context;
  if (definition.scope === "user") {
    return home === actor.id || (isSupervising(actor) && Boolean(await view.get("users", home)));
  }
  if (definition.scope !== "cbo") return true;
  // A new CBO is its own home, so nobody reaches it yet.
  if (definition.table === "cbos" && !context.before) return true;
  for (const cboId of await definition.through(context)) {
    if (await view.reaches(cboId)) return true;
  }
  return false;
}

async function assertAllowed(definition, guard, context) {
  if (context.home === undefined) throw refusal("MISSING_OWNER");
  if (!(await reachesHome(definition, context))) throw refusal("OUT_OF_SCOPE");
  if (!(await guard(context))) throw refusal("FORBIDDEN");
}

async function assertMove({ moves }, context) {
  const [from, to] = [context.before?.status ?? "new", context.row.status];
  if (!moves || from === to) return;
  const guard = moves[from]?.[to];
  if (!guard) throw refusal("STATUS_MOVE", "status", { from, to });
  if (!(await guard(context))) throw refusal("FORBIDDEN", "status");
}

function assertNone(findings) {
  const problems = findings.filter(Boolean);
  if (problems.length > 0) throw new Refusal(problems);
}

/** Gives the `row` to store and its `home`, or throws a Refusal. */
export async function checkWrite(definition, { payload, before, actor, today, view }) {
  const row = readRow(definition, payload);
  const home = await definition.home(row, view);
  const context = { row, before, home, actor, today, view };
  await assertAllowed(definition, definition.mayWrite, context);
  if (before && home !== (await definition.home(before, view))) throw refusal("HOME_CHANGED");
  await assertMove(definition, context);
  assertNone(await definition.check(context));
  return { row, home };
}

/** Throws a Refusal unless `actor` may delete the stored row `before`. */
export async function checkDelete(definition, { before, actor, today, view }) {
  const context = { row: before, before, home: await definition.home(before, view), actor, today, view };
  await assertAllowed(definition, definition.mayDelete, context);
  assertNone(await definition.checkDelete(context));
}

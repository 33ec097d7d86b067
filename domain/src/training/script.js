// The other people in an exercise, played by the app so that she can practise alone.
import { keepingIds } from "./invent/world.js";
import { loadApplications } from "./parts/loans.js";
import { findCbo } from "./parts/profile.js";

const TERMS = ["borrower_id", "amount", "rate_pct", "term_months"];

/** A colleague types most of a new SHG's members, leaving her enough to learn from. */
async function colleague({ cbo: right, enteredForHer }, view) {
  const cbo = await findCbo(view, right);
  if (cbo?.type !== "SHG" || (await view.list("members", cbo.id)).length > 0) return undefined;
  const writes = enteredForHer.map((member) => ({ table: "members", row: { ...member, cbo_id: cbo.id } }));
  return { name: "members_entered", writes: keepingIds(writes, () => ({})) };
}

async function profileReviewer({ cbo: right }, view) {
  const cbo = await findCbo(view, right);
  if (cbo?.status !== "submitted") return undefined;
  return { name: "profile_approved", writes: [{ table: "cbos", row: { ...cbo, status: "approved" } }] };
}

/** An approved loan's terms cannot be mended, so outside a test one that differs from its paper is rejected. */
async function loanReviewer(part, view, { mode }) {
  const loan = (await loadApplications(part, view)).find(({ status }) => status === "applied");
  if (!loan) return undefined;
  const agrees = mode === "test" || part.loans.some((right) => TERMS.every((name) => right[name] === loan[name]));
  const status = agrees ? "approved" : "rejected";
  return { name: `loan_${status}`, writes: [{ table: "loans", row: { ...loan, status } }] };
}

const PLAYERS = { members: colleague, submission: profileReviewer, loans: loanReviewer };

/** What someone else would now do, as `{ name, writes }`; undefined while it is her turn. */
export async function nextScriptedMove({ parts, attempt }, view) {
  for (const part of parts) {
    const move = await PLAYERS[part.kind]?.(part, view, attempt);
    if (move) return move;
  }
  return undefined;
}

/** Once she has made her change, the row as a second phone changed it meanwhile. */
export async function secondDeviceEdit({ secondDevice }, view) {
  const hers = secondDevice && (await view.get("cbos", secondDevice.cbo.id));
  if (!hers || hers[secondDevice.field] === secondDevice.cbo[secondDevice.field]) return undefined;
  return { ...hers, ...secondDevice.theirs };
}

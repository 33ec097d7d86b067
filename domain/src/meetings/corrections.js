// A submitted meeting changes only by a correction, which keeps the earlier figures with who, when and why.
import { dequal } from "dequal/lite";
import { changedFields } from "../records/changedFields.js";
import { problem } from "../records/problem.js";
import { isSupervising } from "../records/roles.js";

const MEETING_FIGURES = ["date", "place", "mode", "saving_rate", "entries", "vouchers", "cash_count", "decisions"];

/** The reason given by the app itself, which shows it in the reader's language. */
export const KEPT_IN_CONFLICT = "Kept over another version in a sync conflict";

const figuresOf = (meeting) =>
  Object.fromEntries(MEETING_FIGURES.filter((name) => meeting[name] != null).map((name) => [name, meeting[name]]));

/** The meeting as a draft again, with what it said kept in its `corrections`. */
export const reopenedMeeting = (meeting, { reason, actor, today }) => ({
  ...meeting,
  status: "draft",
  corrections: [...(meeting.corrections ?? []), { reason, by: actor.id, on: today, earlier: figuresOf(meeting) }],
});

/** The `corrections` for a version of a meeting that is kept, in a conflict, over the one `stored` on the server. */
export const correctionsOver = (stored, { actor, today }) =>
  (stored.status === "submitted" ? reopenedMeeting(stored, { reason: KEPT_IN_CONFLICT, actor, today }) : stored)
    .corrections ?? null;

export const mayReopenMeeting = (meeting, meetings, actor) =>
  isSupervising(actor) || !meetings.some((other) => other.status === "submitted" && other.date > meeting.date);

export async function correctionProblem({ row, before, home, actor, view }) {
  if (!before) return false;
  const [kept, all] = [before.corrections ?? [], row.corrections ?? []];
  const added = all.slice(kept.length);
  if (!dequal(kept, all.slice(0, kept.length)) || added.some(({ by }) => by !== actor.id)) {
    return problem("MEETING_HISTORY_FIXED", "corrections");
  }
  if (before.status === "draft" || changedFields(before, row, [...MEETING_FIGURES, "status"]).length === 0)
    return false;
  if (added.length === 0) return problem("MEETING_LOCKED");
  if (changedFields(before, added[0].earlier, MEETING_FIGURES).length > 0)
    return problem("MEETING_HISTORY_FIXED", "corrections");
  return !mayReopenMeeting(before, await view.list("meetings", home), actor) && problem("MEETING_NOT_LATEST");
}

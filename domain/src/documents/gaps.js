// The checklist of a CBO's papers: what it should hold, and why any of it does not count.
import { activeMembers, inRegisterOrder } from "../profiles/membership.js";
import { groupBy, sortBy, stableId } from "../values/index.js";
import { documentsInUse, isExpired } from "./library.js";

const MEMBER_KINDS = ["photo", "id_proof", "address_proof"];

/** A routine meeting needs no resolution; one that recorded a decision does. */
const needsResolution = (meeting) => meeting.status === "submitted" && Boolean(meeting.decisions?.trim());

function faultOf(document, today) {
  if (document.status === "returned") return "returned";
  return isExpired(document, today) ? "expired" : undefined;
}

/**
 * A line for the CBO, each active member and each meeting that needs a resolution, with its `papers`.
 * A paper's `gap` is `missing`, `returned` or `expired`, and absent if any one document of its kind is good.
 */
export function documentChecklist({ cbo, members, meetings, documents }, today) {
  const held = groupBy(documentsInUse(documents), (document) => `${document.owner_id}/${document.kind}`);
  function paper(ownerId, kind) {
    const candidates = held.get(`${ownerId}/${kind}`) ?? [];
    const document = candidates.find((candidate) => !faultOf(candidate, today)) ?? candidates[0];
    return { kind, document_id: document?.id, gap: document ? faultOf(document, today) : "missing" };
  }
  const line = (owner_type, { id, name, date }, kinds) => ({
    owner_type,
    owner_id: id,
    owner: { name, date },
    papers: kinds.map((kind) => paper(id, kind)),
  });
  const decided = sortBy(meetings.filter(needsResolution), (meeting) => meeting.date).reverse();
  return [
    line("cbo", cbo, ["resolution"]),
    ...inRegisterOrder(activeMembers(members, today)).map((member) => line("member", member, MEMBER_KINDS)),
    ...decided.map((meeting) => line("meeting", meeting, ["resolution"])),
  ];
}

/** How many papers a checklist asks for, how many are in order, and the gaps by kind. */
export function checklistTotals(lines) {
  const papers = lines.flatMap((line) => line.papers);
  const gaps = papers.filter((paper) => paper.gap);
  const byKind = [...groupBy(gaps, (paper) => paper.kind)].map(([kind, group]) => [kind, group.length]);
  return { needed: papers.length, held: papers.length - gaps.length, gaps: Object.fromEntries(byKind) };
}

/** One task per person and gap, so that giving it twice makes no second one and adding the paper can finish it. */
export const gapTaskId = (assigneeId, { owner_id, kind }) => stableId("document-gap", assigneeId, owner_id, kind);

import { checklistTotals, documentChecklist, documentsInUse, loadDocuments, sortBy } from "@cooperative-erp/domain";
import { readView } from "./view.service.js";

async function gapsOf(view, cbo, today) {
  const [members, meetings, documents] = await Promise.all([
    view.list("members", cbo.id),
    view.list("meetings", cbo.id),
    loadDocuments(view, cbo.id),
  ]);
  const { id, name, type, village } = cbo;
  const unchecked = documentsInUse(documents).filter((document) => document.status === "unchecked").length;
  const totals = checklistTotals(documentChecklist({ cbo, members, meetings, documents }, today));
  return { id, name, type, village, ...totals, unchecked };
}

/** Each CBO's checklist in figures, most gaps first. Practice sets are left out. */
export async function listGaps(ctx, { actor, block }) {
  const scope = { blockId: block.id, actor };
  const cbos = (await readView(ctx, scope).list("cbos")).filter((cbo) => !cbo.practice_owner_id);
  const lines = [];
  // A view each, so that one CBO's meetings are in memory at a time.
  for (const cbo of cbos) lines.push(await gapsOf(readView(ctx, scope), cbo, ctx.today()));
  return sortBy(
    lines,
    (line) => line.held - line.needed,
    (line) => line.name,
  );
}

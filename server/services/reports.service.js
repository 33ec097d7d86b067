// Reports over many CBOs. Each CBO's figures are kept until a record that they come from changes.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { buildReport, indexById, loadBookFacts, monthlyFigures, reportMonths } from "@cooperative-erp/domain";
import { measureHomes } from "../repos/records.repo.js";
import { enterCbo, reachOf } from "./reach.service.js";
import { rowOf } from "./recordFormat.service.js";
import { viewOf } from "./view.service.js";
import { openWorkingSet } from "./workingSet.service.js";

// Few enough that a push never waits long behind a read, and that memory does not grow with the block.
const CBOS_AT_ONCE = 10;

/** A view for these homes alone, which takes the block's CBOs from the list at hand. */
function viewFor(ctx, { block, cbos }, homes) {
  const workingSet = openWorkingSet(ctx.db, block.id);
  workingSet.expect(homes);
  const view = viewOf(workingSet);
  return {
    ...view,
    get: async (table, id) => (table === "cbos" ? cbos.get(id) : view.get(table, id)),
    list: async (table, home) => (table === "cbos" ? [...cbos.values()] : view.list(table, home)),
  };
}

async function figuresOf(ctx, report, batch) {
  const { block, children, months } = report;
  // A federation's loans are filed under the member CBOs that took them.
  const homesOf = (cbo) => [cbo, ...(children.get(cbo.id) ?? [])].map(({ id }) => id);
  const homes = batch.flatMap(homesOf);
  const measures = await measureHomes(ctx.db, block.id, homes);
  const states = new Map(measures.map(({ home, stamp, bytes }) => [home, `${stamp}/${bytes}`]));
  const view = viewFor(ctx, report, homes);
  const parts = [];
  for (const cbo of batch) {
    const key = [block.history, block.epoch, cbo.id, months[0].from, months.at(-1).to].join();
    const state = String(homesOf(cbo).map((home) => states.get(home)));
    let kept = ctx.reports.get(key);
    if (kept?.state !== state) {
      kept = { state, figures: monthlyFigures(await loadBookFacts(view, cbo.id), months) };
      ctx.reports.set(key, kept);
      await letOthersRun();
    }
    parts.push({ cbo, figures: kept.figures });
  }
  return parts;
}

/** The report for the members of the federation `within`, or else for one `tier` of the block without practice sets. */
export async function readReport(ctx, caller, { tier, within, ...period }) {
  const scope = within ? await enterCbo(ctx, caller, within) : caller;
  const { cbos, children } = await reachOf(ctx, scope);
  const live = [...cbos.values()].filter(({ deleted }) => !deleted).map(rowOf);
  const chosen = live.filter((cbo) =>
    within ? cbo.parent_id === within : cbo.type === tier && !cbo.practice_owner_id,
  );
  const report = { block: scope.block, cbos: indexById(live), children, months: reportMonths(period) };
  const parts = [];
  for (let start = 0; start < chosen.length; start += CBOS_AT_ONCE) {
    parts.push(...(await figuresOf(ctx, report, chosen.slice(start, start + CBOS_AT_ONCE))));
  }
  return buildReport(parts, report.months);
}

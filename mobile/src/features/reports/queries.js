import {
  buildReport,
  childrenOf,
  federationTree,
  loadBookFacts,
  monthlyFigures,
  reportMonths,
} from "@cooperative-erp/domain";
import { api } from "../../services/api/client";
import { refreshRemote, useLiveQuery, useRemoteQuery } from "../records";
import { afterEachSync } from "../sync";

afterEachSync(() => void refreshRemote(["reports"]));

/** The CBOs on the device, each federation above its members. An exercise's copy is listed only while it is open. */
export const useReportedCbos = (openId) =>
  useLiveQuery(
    async (view) => {
      const held = await view.getMany("cbos", await view.heldCboIds());
      return federationTree(held.filter((cbo) => !cbo.attempt_id || cbo.id === openId)).map(({ cbo }) => cbo);
    },
    [openId],
    { keepData: true },
  );

export function reportFrom(factsOfEach, period) {
  const months = reportMonths(period);
  const parts = factsOfEach.map((facts) => ({ cbo: facts.cbo, figures: monthlyFigures(facts, months) }));
  return buildReport(parts, months);
}

/** The report for those of a federation's members that are on the device, with how many are `missing`. */
export const useHeldMembersReport = (cboId, { from, to }) =>
  useLiveQuery(
    async (view) => {
      const heldIds = new Set(await view.heldCboIds());
      const members = childrenOf(await view.list("cbos"), cboId);
      const held = members.filter(({ id }) => heldIds.has(id));
      const factsOfEach = await Promise.all(held.map(({ id }) => loadBookFacts(view, id)));
      return { ...reportFrom(factsOfEach, { from, to }), missing: members.length - held.length };
    },
    [cboId, from, to],
  );

export const useServerReport = (params) => useRemoteQuery(["reports", params], () => api.get("/reports", { params }));

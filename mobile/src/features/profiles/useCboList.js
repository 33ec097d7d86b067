import {
  federationTree,
  groupBy,
  matchesSearch,
  searchableText,
  soundKeys,
  supersededAttemptIds,
} from "@cooperative-erp/domain";
import { useMemo } from "react";
import { useLiveQuery } from "../records";
import { readOutbox, stateOf } from "../sync/useOutbox";
import { sharedQuery } from "./sharedQuery";

// An unchanged row keeps its identity, so each name is worked on once.
const searchables = new WeakMap();

function searchable(row) {
  if (!searchables.has(row)) searchables.set(row, searchableText(`${row.name} ${row.village ?? ""}`));
  return searchables.get(row);
}

/** Each CBO's members, with all their names in one text so that most CBOs are ruled out at a stroke. */
const useMemberIndex = sharedQuery(async (view) => {
  const byCbo = groupBy(await view.list("members"), (member) => member.cbo_id);
  return new Map([...byCbo].map(([id, members]) => [id, { members, text: members.map(searchable).join("") }]));
});

/** An exercise's CBOs are listed only while it is the latest attempt at that exercise. */
async function loadCbos(view) {
  const cbos = await view.list("cbos");
  const hidden = supersededAttemptIds(await view.list("exercise_attempts"));
  return {
    tree: federationTree(cbos.filter((cbo) => !hidden.has(cbo.attempt_id))),
    held: new Set(await view.heldCboIds()),
  };
}

function search(rows, text, memberIndex) {
  const keys = soundKeys(text);
  if (keys.length === 0) return rows;
  const byName = rows.filter(({ cbo }) => matchesSearch(searchable(cbo), keys));
  const named = new Set(byName);
  const byMember = rows.flatMap((row) => {
    const entry = memberIndex?.get(row.cbo.id);
    if (named.has(row) || !entry || !matchesSearch(entry.text, keys)) return [];
    const member = entry.members.find((each) => matchesSearch(searchable(each), keys));
    return member ? [{ ...row, member }] : [];
  });
  return [...byName, ...byMember];
}

/** Rows of `{ cbo, depth, childCount, isHeld, member? }`: the whole tree, or a flat list of what the filters find. */
export function useCboList({ text, type, status, folded }) {
  const query = useLiveQuery(loadCbos, []);
  const members = useMemberIndex({ enabled: Boolean(text) });
  const isFiltered = Boolean(text || type || status);
  const rows = useMemo(() => {
    if (!query.data) return undefined;
    const all = query.data.tree.map((row) => ({ ...row, isHeld: query.data.held.has(row.cbo.id) }));
    if (!isFiltered) return all.filter(({ ancestorIds }) => !ancestorIds.some((id) => folded.includes(id)));
    const fitting = all.filter(({ cbo }) => (!type || cbo.type === type) && (!status || cbo.status === status));
    return search(fitting, text, members.data);
  }, [query.data, members.data, isFiltered, text, type, status, folded]);
  const isSearching = members.loading && rows?.length === 0;
  return {
    ...query,
    data: isSearching ? undefined : rows,
    loading: query.loading || isSearching,
    error: query.error ?? members.error,
    isFiltered,
    isEmpty: query.data?.tree.length === 0,
  };
}

const WORST_FIRST = ["conflict", "refused", "error", "queued"];

/** The worst state among each CBO's unsent changes, by CBO id. */
export const useUnsentByCbo = () =>
  useLiveQuery(async (view) => {
    const byHome = groupBy((await readOutbox(view)).ops, (op) => op.home);
    const worstOf = (ops) => WORST_FIRST.find((state) => ops.some((op) => stateOf(op) === state));
    return new Map([...byHome].map(([home, ops]) => [home, worstOf(ops)]));
  }, []).data;

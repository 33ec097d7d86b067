import {
  activeMembers,
  indexById,
  inRegisterOrder,
  isSupervising,
  loadCapacityPlan,
  loadModuleCatalogue,
  mayLeadSession,
  planTaskChanges,
  sortBy,
} from "@cooperative-erp/domain";
import { saveRecords, today, useLiveQuery, view as deviceView } from "../records";

export const useCatalogue = () => useLiveQuery(loadModuleCatalogue, []);

export const useCapacityPlan = (cboId) =>
  useLiveQuery(
    async (view) => ({ ...(await loadCapacityPlan(view, cboId, today())), users: indexById(await view.list("users")) }),
    [cboId],
  );

async function loadLeaders(view, cboId, user, item) {
  const leaders = [];
  for (const other of await view.list("users")) {
    const isOnIt = other.id === user.id || other.id === item?.assignee_id;
    if (isOnIt || (isSupervising(user) && (await mayLeadSession(view, other, cboId)))) leaders.push(other);
  }
  return sortBy(leaders, isSupervising, (leader) => leader.name);
}

/** A plan item, if `itemId` names one, with its SHG, its members and those who could lead it, field staff first. */
export const usePlanItem = ({ cboId, itemId }, user) =>
  useLiveQuery(
    async (view) => {
      const item = (await view.list("capacity_plan_items", cboId)).find(({ id }) => id === itemId);
      return {
        item,
        cbo: await view.get("cbos", cboId),
        members: inRegisterOrder(await view.list("members", cboId)),
        catalogue: await loadModuleCatalogue(view),
        leaders: await loadLeaders(view, cboId, user, item),
      };
    },
    [cboId, itemId, user],
  );

/** Those who could have come: the members of that day, and anyone already ticked. */
export function invitedMembers(members, item, day) {
  const active = new Set(activeMembers(members, day));
  return members.filter((member) => active.has(member) || item.attendee_ids?.includes(member.id));
}

// Her own task is saved here, so that it shows offline, and first, so that the server finds it already in step.
// The server looks after everyone else's.

export const savePlanItem = async (row, user) =>
  saveRecords([...(await planTaskChanges(deviceView, row, user.id)), { table: "capacity_plan_items", row }]);

export const removePlanItem = async ({ id }, user) =>
  saveRecords([...(await planTaskChanges(deviceView, { id }, user.id)), { table: "capacity_plan_items", remove: id }]);

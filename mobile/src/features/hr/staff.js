import { indexById, isSupervising, loadStaff, sortBy, villagesOf } from "@cooperative-erp/domain";
import { api } from "../../services/api/client";
import { refreshRemote, today, useLiveQuery, useRemoteQuery } from "../records";
import { useSession } from "../session";
import { syncNow } from "../sync";

export const useStaff = () => useLiveQuery((view) => loadStaff(view, today()), []);

const loadPosts = async (view) => sortBy(await view.list("staff_posts"), (post) => post.name);

export const usePosts = () => useLiveQuery(loadPosts, []);

/** One person with her supervisor, her certificates and her colleagues; null if the block does not have her. */
export const useEmployee = (userId) =>
  useLiveQuery(
    async (view) => {
      const staff = await loadStaff(view, today());
      const byId = indexById(staff);
      const person = byId.get(userId);
      if (!person) return null;
      return {
        ...person,
        supervisor: byId.get(person.record?.supervisor_id),
        certificates: await view.list("certificates", userId),
        colleagues: staff.filter((other) => other !== person && !other.left),
      };
    },
    [userId],
  );

export const supervisorsAmong = (staff) => staff.filter(isSupervising);

export function useBlockVillages() {
  const blockId = useSession((state) => state.blockId);
  return useLiveQuery(async (view) => villagesOf(await view.list("places"), blockId), [blockId]);
}

/** A Map from user to workload: everyone's for a supervisor, her own for anyone else. */
export const useWorkloads = () =>
  useRemoteQuery(["staff", "workloads"], async () => {
    const workloads = await api.get("/staff/workloads");
    return new Map(workloads.map((workload) => [workload.user_id, workload]));
  });

/** Gives how many `cbos`, `sessions` and `tasks` changed hands. */
export async function handOver(userId, request) {
  // What this device has not sent yet must be handed over too.
  await syncNow();
  const counts = await api.post(`/staff/${userId}/handover`, request);
  await Promise.all([syncNow(), refreshRemote(["staff"])]);
  return counts;
}

import { groupBy, honorariumStatement, loadStaff, loadStaffPost, sortBy } from "@cooperative-erp/domain";
import { askForText, toast } from "../../components";
import { t } from "../../i18n";
import { saveRecord, saveRecords, today, useLiveQuery, view as deviceView } from "../records";

const byUser = (rows) => groupBy(rows, (row) => row.user_id);

export const useStatement = (userId, month) =>
  useLiveQuery(
    async (view) => {
      const [dutyDays, leaveRequests] = [
        await view.list("duty_days", userId),
        await view.list("leave_requests", userId),
      ];
      return honorariumStatement({ dutyDays, leaveRequests, month });
    },
    [userId, month],
  );

export const useLeave = (userId) =>
  useLiveQuery(
    async (view) => sortBy(await view.list("leave_requests", userId), (leave) => leave.from).reverse(),
    [userId],
  );

async function loadStaffTime(view) {
  const [days, leave] = [byUser(await view.list("duty_days")), byUser(await view.list("leave_requests"))];
  return (await loadStaff(view, today())).map((person) => ({
    ...person,
    dutyDays: days.get(person.id) ?? [],
    leaveRequests: leave.get(person.id) ?? [],
  }));
}

/** The month's statement of everyone who logged a day or had leave in it. */
export const useBlockStatements = (month) =>
  useLiveQuery(
    async (view) =>
      (await loadStaffTime(view))
        .map((person) => ({ ...person, ...honorariumStatement({ ...person, month }) }))
        .filter((statement) => statement.logged.length > 0 || statement.leave_days > 0),
    [month],
  );

/** The other staff who have `days` or `leave` awaiting a decision. */
export const useWaitingForApproval = (user) =>
  useLiveQuery(
    async (view) =>
      (await loadStaffTime(view))
        .map((person) => ({
          ...person,
          days: sortBy(
            person.dutyDays.filter((day) => day.status === "submitted"),
            (day) => day.date,
          ),
          leave: sortBy(
            person.leaveRequests.filter((leave) => leave.status === "requested"),
            (leave) => leave.from,
          ),
        }))
        .filter((person) => person.id !== user.id && person.days.length + person.leave.length > 0),
    [user.id],
  );

/** Her row of `table` if `id` names one, and the CBOs on this device that she may have visited. */
export const useOwnClaim = (table, id) =>
  useLiveQuery(
    async (view) => ({
      row: id && (await view.get(table, id)),
      cbos: sortBy(
        (await view.list("cbos")).filter((cbo) => !cbo.practice_owner_id),
        (cbo) => cbo.name,
      ),
    }),
    [table, id],
  );

/** Approves days of one employee at her post's present rate. */
export async function approveDays(days, user) {
  const post = await loadStaffPost(deviceView, days[0].user_id);
  const approval = { status: "approved", day_rate: post?.day_rate, decided_by: user.id, decision_note: null };
  await saveRecords(days.map((day) => ({ table: "duty_days", row: { ...day, ...approval } })));
  toast.success(t("hr.duty.approvedDays", { count: days.length }));
}

export const approveLeave = (leave, user) =>
  saveRecord("leave_requests", { ...leave, status: "approved", decided_by: user.id });

async function refuse(table, row, user, action) {
  const note = await askForText({ title: action, label: t("fields.duty_days.decision_note"), confirmLabel: action });
  if (note) await saveRecord(table, { ...row, decided_by: user.id, decision_note: note });
}

export const returnDay = (day, user) =>
  refuse("duty_days", { ...day, status: "returned", day_rate: null }, user, t("hr.duty.return"));

export const rejectLeave = (leave, user) =>
  refuse("leave_requests", { ...leave, status: "rejected" }, user, t("hr.leave.reject"));

import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { isSupervising, supervisors } from "../records/roles.js";
import { foldName, stableId } from "../values/index.js";
import { herManager } from "./staffGuards.js";

const { required } = field;

export const staffRecordId = (userId) => stableId("staff", userId);

export const staffPosts = defineRecord({
  table: "staff_posts",
  scope: "block",
  fields: { name: required(field.text()), day_rate: required(field.paise()) },
  mayWrite: supervisors,
  survivesReset: true,
  async check({ row, view }) {
    const isNamesake = (other) => other.id !== row.id && foldName(other.name) === foldName(row.name);
    return [(await view.list("staff_posts")).some(isNamesake) && problem("NAME_TAKEN", "name")];
  },
});

/** What the register holds about a user beyond her account. */
export const staffRecords = defineRecord({
  table: "staff_records",
  scope: "user",
  fields: {
    user_id: required(field.id()),
    post_id: field.id(),
    joined_on: field.day(),
    left_on: field.day(),
    supervisor_id: field.id(),
    villages: field.list(field.text(), 100),
    courses: field.list(field.group({ name: required(field.text()), passed_on: required(field.day()) }), 100),
  },
  mayWrite: herManager,
  survivesReset: true,
  async check({ row, before, view }) {
    const namesSupervisor = row.supervisor_id && row.supervisor_id !== before?.supervisor_id;
    const supervisor = namesSupervisor && (await view.get("users", row.supervisor_id));
    const canSupervise = supervisor && isSupervising(supervisor) && supervisor.id !== row.user_id;
    return [
      row.id !== staffRecordId(row.user_id) && problem("INVALID_VALUE", "id"),
      row.post_id && !(await view.get("staff_posts", row.post_id)) && problem("MISSING_OWNER", "post_id"),
      namesSupervisor && !canSupervise && problem("NOT_A_SUPERVISOR", "supervisor_id"),
      row.left_on && row.joined_on && row.left_on < row.joined_on && problem("LEFT_BEFORE_JOINING_POST", "left_on"),
    ];
  },
});

/** The post that an employee holds, if the register gives her one. */
export async function loadStaffPost(view, userId) {
  const record = await view.get("staff_records", staffRecordId(userId));
  return record?.post_id ? view.get("staff_posts", record.post_id) : undefined;
}

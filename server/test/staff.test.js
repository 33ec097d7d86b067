import { appraisalId, appraisalResponseId, dayAt, quarterOf, staffRecordId } from "@cooperative-erp/domain";
import { afterEach, beforeEach, expect, test } from "vitest";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";
import { add, addMember, addShg } from "./support/people.js";

const quarter = "2024-25 Q1";

let server, supervisor, sita, gita;
beforeEach(async () => {
  server = await startTestServer();
  [supervisor, sita, gita] = [
    await server.signIn(PHONES.supervisor),
    await server.newTrainee(),
    await server.newTrainee(),
  ];
});
afterEach(() => server.close());

const measures = (client, of, when = quarter) => client.get(`/staff/${of.user.id}/measures?quarter=${when}`);
const codeOf = async (client, op) => (await client.push([op])).data.results[0].code;

/** One row of Sita's in each table of staff records. */
async function fileRecords() {
  const user_id = sita.user.id;
  const rows = {};
  const file = async (client, table, fields) => (rows[table] = await add(client, table, { user_id, ...fields }));
  await file(supervisor, "staff_records", { id: staffRecordId(user_id) });
  await file(supervisor, "kpis", { quarter, name: "Meetings", target: 10, actual: null, weight_pct: 100 });
  await file(supervisor, "appraisals", { id: appraisalId(user_id, quarter), quarter, status: "issued" });
  await file(sita, "appraisal_responses", { id: appraisalResponseId(user_id, quarter), quarter, comment: "Hard" });
  await file(sita, "duty_days", { date: "2024-05-01", portion: "full_day", work: "Visit", status: "submitted" });
  await file(sita, "leave_requests", { from: "2024-06-01", to: "2024-06-02", kind: "sick", status: "requested" });
  return rows;
}

test("staff records reach only the employee and her block's supervisors", async () => {
  const outsider = await server.signIn(PHONES.otherSupervisor);
  for (const [table, row] of Object.entries(await fileRecords())) {
    for (const client of [sita, supervisor]) expect(await client.rows(table)).toMatchObject([{ id: row.id }]);
    for (const client of [gita, outsider]) {
      expect(await client.rows(table)).toEqual([]);
      expect((await client.get(`/records/${table}/${row.id}/history`)).status).toBe(404);
      // A stale version must not draw the stored row out as a conflict.
      const ops = [upsert(table, row, 7), deletion(table, row.id, 1)];
      if (client === gita) ops.push(upsert(table, { ...row, user_id: gita.user.id }));
      for (const op of ops) {
        const [result] = (await client.push([op])).data.results;
        expect([table, result.status, result.server]).toEqual([table, "rejected", undefined]);
      }
    }
  }
  for (const client of [gita, outsider]) expect((await measures(client, sita)).status).toBe(403);
  expect((await gita.get("/staff/workloads")).data).toMatchObject([{ user_id: gita.user.id }]);
});

test("she cannot change her targets, actuals or approvals", async () => {
  const rows = await fileRecords();
  const changes = {
    kpis: { actual: 12 },
    appraisals: { status: "draft" },
    duty_days: { status: "approved" },
    leave_requests: { status: "approved" },
    staff_records: { joined_on: "2020-01-01" },
  };
  for (const [table, change] of Object.entries(changes)) {
    expect([table, await codeOf(sita, upsert(table, { ...rows[table], ...change }, 1))]).toEqual([table, "FORBIDDEN"]);
  }
});

test("a returned profile is not approved first time, though it is approved now", async () => {
  const shg = await addShg(sita, "Ganga");
  for (let count = 1; count <= 10; count += 1) {
    const { id: member_id } = await addMember(sita, shg, `Member ${count}`);
    const post = { 1: "president", 2: "secretary" }[count];
    if (post) await add(sita, "office_bearers", { cbo_id: shg.id, member_id, post, from: "2020-01-01" });
  }
  const move = async (client, fields) => {
    const [stored] = await client.rows("cbos");
    await client.save(upsert("cbos", { ...stored, ...fields }, stored.version));
  };
  await move(sita, { status: "submitted" });
  await move(supervisor, { status: "returned", return_reason: "Check the village" });
  await move(sita, { status: "submitted" });
  await move(supervisor, { status: "approved" });
  const { data } = await measures(sita, sita, quarterOf(dayAt(Date.now())));
  expect(data.profiles_first_time).toMatchObject({ value: 0, records: [{ cbo_name: "Ganga", met: false }] });
  expect((await measures(sita, sita, "Q1")).status).toBe(422);
});

test("a handover moves CBOs, sessions and open tasks in one step", async () => {
  const shg = await addShg(sita, "Ganga");
  const assignee_id = sita.user.id;
  await add(sita, "capacity_plan_items", {
    cbo_id: shg.id,
    module: "Books",
    due: "2024-05-01",
    status: "planned",
    assignee_id,
  });
  await add(supervisor, "tasks", { assignee_id, title: "Profile", target_type: "cbo", target_id: shg.id });
  await add(supervisor, "tasks", { assignee_id, title: "Finished", status: "done" });
  await add(supervisor, "tasks", { assignee_id, title: "Study", target_type: "training_module" });
  const handOver = (client, successor) =>
    client.post(`/staff/${assignee_id}/handover`, { successor_id: successor.user.id, left_on: "2024-06-30" });
  const outsider = await server.signIn(PHONES.otherSupervisor);
  for (const client of [gita, outsider]) expect((await handOver(client, client)).status).toBe(403);
  for (const unfit of [sita, outsider]) expect((await handOver(supervisor, unfit)).body.code).toBe("SUCCESSOR_UNFIT");

  expect((await handOver(supervisor, gita)).data).toEqual({ cbos: 1, sessions: 1, tasks: 1 });
  const titles = async (client) => (await client.rows("tasks")).map((task) => task.title).sort();
  expect([await titles(sita), await titles(gita)]).toEqual([
    ["Finished", "Study"],
    ["Books: Ganga", "Profile"],
  ]);
  expect((await sita.get("/cbos/assigned")).data).toEqual([]);
  expect((await gita.get("/staff/workloads")).data).toMatchObject([
    { cbos: [{ name: "Ganga" }], open_tasks: 2, overdue_tasks: 1 },
  ]);
  expect(await sita.rows("staff_records")).toMatchObject([{ left_on: "2024-06-30" }]);
});

test("staff records survive the block's reset", async () => {
  const rows = await fileRecords();
  await addShg(sita, "Ganga");
  await (await server.signIn(PHONES.admin)).post(`/blocks/${sita.user.block_id}/reset`, { confirm: true });
  const afterwards = await server.signIn(sita.user.phone);
  expect(await afterwards.rows("cbos")).toEqual([]);
  for (const [table, row] of Object.entries(rows)) expect(await afterwards.rows(table)).toMatchObject([{ id: row.id }]);
});

test("her meetings are counted, and a colleague's are not", async () => {
  for (const client of [sita, gita]) {
    const { id: cbo_id } = await addShg(client, client.user.name);
    const entries = [{ member_id: (await addMember(client, { id: cbo_id }, "Asha")).id, present: true, savings: 100 }];
    await add(client, "meetings", { cbo_id, type: "SHG", status: "submitted", date: "2024-05-01", entries });
  }
  const { meetings_recorded } = (await measures(supervisor, sita)).data;
  expect(meetings_recorded).toMatchObject({ value: 1, records: [{ cbo_name: sita.user.name }] });
});

import { loadModuleCatalogue, memoryView, newId } from "@cooperative-erp/domain";
import { afterEach, beforeEach, expect, test } from "vitest";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";
import { add, addMember, addShg, evaluate } from "./support/people.js";

const [module] = await loadModuleCatalogue(memoryView({}));

let server, supervisor, worker, ganga;
beforeEach(async () => {
  server = await startTestServer();
  [supervisor, worker] = [await server.signIn(PHONES.supervisor), await server.newTrainee()];
  ganga = await addShg(worker, "Ganga");
});
afterEach(() => server.close());

const schedule = (client, cbo_ids, more) =>
  client.post("/capacity/schedule", { module_id: module.id, due: "2024-05-10", cbo_ids, ...more });

test("needs show each SHG's latest scores, the neediest first, within the block", async () => {
  const durga = await addShg(worker, "Durga");
  await evaluate(worker, durga, "2024-01-01", 1);
  await evaluate(worker, durga, "2024-06-01", 4);
  await evaluate(worker, ganga, "2024-01-01", 2);
  await evaluate(worker, await addMember(worker, ganga, "Asha"), "2024-01-01", 3);
  const { shgs, domains } = (await supervisor.get("/capacity/needs")).data;
  expect(shgs).toMatchObject([
    { name: "Ganga", scores: { saving: 2, money: 3 }, gaps: { length: 8 } },
    { name: "Durga", scores: { saving: 4 }, changes: { saving: 3 }, gaps: [] },
  ]);
  expect(domains).toContainEqual({ domain: "saving", evaluated: 2, with_gap: 1, average: 3, change: 3 });
  const outsider = await server.signIn(PHONES.otherSupervisor);
  expect((await outsider.get("/capacity/needs")).data.shgs).toEqual([]);
  expect((await schedule(outsider, [ganga.id])).body.code).toBe("PLAN_SHG_UNKNOWN");
});

test("block views are for supervisors, and bad input names its cause", async () => {
  for (const path of ["needs", "coverage", "calendar?month=2024-05"]) {
    expect((await worker.get(`/capacity/${path}`)).status).toBe(403);
  }
  expect((await schedule(worker, [ganga.id])).status).toBe(403);
  expect((await supervisor.get("/capacity/calendar?month=2024-13")).body.message).toBe("month must be like 2026-04");
  expect((await schedule(supervisor, [ganga.id], { module_id: newId() })).body.code).toBe("PLAN_MODULE_UNKNOWN");
});

test("one module for many SHGs goes to each one's field worker, once", async () => {
  const ids = [ganga.id, (await addShg(supervisor, "Durga")).id];
  expect((await schedule(supervisor, ids)).data).toEqual({ scheduled: 2, skipped: 0 });
  expect((await schedule(supervisor, ids)).data).toEqual({ scheduled: 0, skipped: 2 });
  expect(await worker.rows("tasks")).toMatchObject([{ title: `${module.title}: Ganga`, status: "pending" }]);
  const { sessions, overdue } = (await supervisor.get("/capacity/calendar?month=2024-05")).data;
  expect(sessions).toMatchObject([
    { cbo_name: "Durga", assignee_name: supervisor.user.name, state: "overdue" },
    { cbo_name: "Ganga", assignee_name: worker.user.name },
  ]);
  expect(overdue).toEqual(sessions);
});

test("a session's task follows it, whoever changes it", async () => {
  await schedule(supervisor, [ganga.id]);
  const [item] = await worker.rows("capacity_plan_items");
  await supervisor.save(upsert("capacity_plan_items", { ...item, assignee_id: supervisor.user.id }, 1));
  expect(await worker.rows("tasks")).toEqual([]);
  await worker.save(upsert("capacity_plan_items", { ...item, assignee_id: supervisor.user.id, status: "done" }, 2));
  expect(await supervisor.rows("tasks")).toMatchObject([{ assignee_id: supervisor.user.id, status: "done" }]);
  await supervisor.save(deletion("capacity_plan_items", item.id, 3));
  expect(await supervisor.rows("tasks")).toEqual([]);
});

test("coverage counts a woman once, and takes another program's plan items", async () => {
  const held = { cbo_id: ganga.id, due: "2024-05-10", status: "done" };
  const session = {
    ...held,
    module: module.title,
    module_id: module.id,
    attendee_ids: [(await addMember(worker, ganga, "Asha")).id],
  };
  for (const item of [session, session, { ...held, module: "Goat rearing", status: "planned" }])
    await add(worker, "capacity_plan_items", item);
  const { modules, ...totals } = (await supervisor.get("/capacity/coverage")).data;
  expect(totals).toEqual({ shgs: 1, planned: 1, shgs_trained: 1, members_trained: 1 });
  expect(modules[0]).toMatchObject({ module: module.title, shgs_trained: 1, members_trained: 1 });
  expect(modules.at(-1)).toMatchObject({ module: "Goat rearing", planned: 1 });
});

import { loadSubmitBlockers, newId } from "@cooperative-erp/domain";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { listUsers } from "../services/users.service.js";
import { readView } from "../services/view.service.js";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";

let server, supervisor;
beforeAll(async () => {
  server = await startTestServer();
  supervisor = await server.signIn(PHONES.supervisor);
});
afterAll(() => server.close());

const stored = async (table, id) => (await supervisor.rows(table)).find((row) => row.id === id);
const outcomeOf = async (client, op) => {
  const [{ code, status }] = (await client.push([op])).data.results;
  return code ?? status;
};
async function change(client, table, id, values) {
  const row = await stored(table, id);
  return outcomeOf(client, upsert(table, { ...row, ...values }, row.version));
}

async function addShg(client, { size = 10, presidentHash, ...details } = {}) {
  const cbo = {
    id: newId(),
    type: "SHG",
    name: "Ganga SHG",
    village: "Rampur",
    formation_date: "2020-04-01",
    ...details,
  };
  const members = Array.from({ length: size }, (_, index) => ({
    id: newId(),
    cbo_id: cbo.id,
    name: `Member ${index}`,
  }));
  members[0].id_number_hash = presidentHash;
  const bearers = ["president", "secretary"].map((post, index) => ({
    id: newId(),
    cbo_id: cbo.id,
    member_id: members[index].id,
    post,
    from: "2024-04-01",
  }));
  await client.save(
    upsert("cbos", cbo),
    ...members.map((row) => upsert("members", row)),
    ...bearers.map((row) => upsert("office_bearers", row)),
  );
  return { cbo, members, bearers };
}
const submit = (client, cbo) => change(client, "cbos", cbo.id, { status: "submitted" });
async function decide(cbo, decision) {
  const { seen } = (await supervisor.get(`/reviews/${cbo.id}`)).data;
  return supervisor.post(`/reviews/${cbo.id}`, { seen, ...decision });
}

test("a trainee cannot approve, pass the member limit, assign, or touch a CBO that is not hers", async () => {
  const [trainee, stranger] = [await server.newTrainee(), await server.newTrainee()];
  const { cbo, members } = await addShg(trainee, { size: 20 });
  expect(await submit(trainee, cbo)).toBe("ok");
  expect(await change(trainee, "cbos", cbo.id, { status: "approved" })).toBe("FORBIDDEN");
  expect(await outcomeOf(trainee, upsert("members", { id: newId(), cbo_id: cbo.id, name: "Extra" }))).toBe(
    "MEMBER_LIMIT",
  );
  expect(await change(stranger, "cbos", cbo.id, { name: "Mine" })).toBe("OUT_OF_SCOPE");
  expect(await outcomeOf(stranger, deletion("members", members[9].id, 1))).toBe("OUT_OF_SCOPE");
  const replies = await Promise.all([
    stranger.get(`/cbos/${cbo.id}/duplicates`),
    trainee.get("/reviews"),
    trainee.post(`/reviews/${cbo.id}`, { status: "approved", seen: newId() }),
    trainee.get("/assignments"),
    stranger.post("/assignments", { user_ids: [stranger.user.id], cbo_ids: [cbo.id] }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  expect((await (await server.signIn(PHONES.otherSupervisor)).get(`/reviews/${cbo.id}`)).status).toBe(404);
});

test("Acceptance 3: the server finds a duplicate in another trainee's CBO, which only a supervisor can override", async () => {
  const [trainee, other] = [await server.newTrainee(), await server.newTrainee()];
  await addShg(other, { name: "Far SHG", presidentHash: "same" });
  const { cbo, bearers } = await addShg(trainee, { presidentHash: "same" });
  expect(await submit(trainee, cbo)).toBe("DUPLICATE_SAME_ID");
  const [clash] = (await trainee.get(`/cbos/${cbo.id}/duplicates`)).data;
  expect(clash.params).toMatchObject({ post: "president", cbo: "Far SHG" });
  expect((await supervisor.get("/reviews")).data.duplicates.map(({ id }) => id)).toContain(cbo.id);

  const override = (client) =>
    change(client, "office_bearers", bearers[0].id, {
      override: { by: client.user.id, on: "2026-01-01", reason: "Moving", clashes: [clash.key] },
    });
  expect(await override(trainee)).toBe("FORBIDDEN");
  expect(await override(supervisor)).toBe("ok");
  expect(await submit(trainee, cbo)).toBe("ok");
});

test("a task follows its profile, and a change after approval goes back for review", async () => {
  const trainee = await server.newTrainee();
  const { cbo, members } = await addShg(supervisor);
  await supervisor.post("/assignments", {
    user_ids: [trainee.user.id],
    cbo_ids: [cbo.id],
    task: { kind: "profile", title: "Profile" },
  });
  const taskStatus = async () => (await trainee.rows("tasks"))[0].status;
  await submit(trainee, cbo);
  expect(await taskStatus()).toBe("in_progress");
  expect((await decide(cbo, { status: "returned" })).status).toBe(422);
  await decide(cbo, { status: "returned", reason: "Wrong village", fields: ["village"] });
  expect(await taskStatus()).toBe("returned");
  await submit(trainee, cbo);
  await decide(cbo, { status: "approved" });
  expect(await taskStatus()).toBe("done");
  expect(await trainee.rows("profile_approvals")).toEqual([]);

  await change(trainee, "members", members[4].id, { storage_consent: true });
  expect((await stored("cbos", cbo.id)).status).toBe("approved");
  await change(trainee, "members", members[4].id, { phone: "9000030001" });
  const review = (await supervisor.get(`/reviews/${cbo.id}`)).data;
  expect(review.cbo.status).toBe("submitted");
  expect(review.changes).toMatchObject([
    { kind: "changed", fields: [{ name: "phone", from: null, to: "9000030001" }] },
  ]);

  await change(trainee, "members", members[4].id, { name: "Changed unseen" });
  const late = await supervisor.post(`/reviews/${cbo.id}`, { status: "approved", seen: review.seen });
  expect(late.body.code).toBe("REVIEW_OUT_OF_DATE");
});

test("a member's posts end when she leaves", async () => {
  const trainee = await server.newTrainee();
  const { members, bearers } = await addShg(trainee);
  await change(trainee, "members", members[0].id, { left_on: "2025-01-01" });
  expect((await stored("office_bearers", bearers[0].id)).to).toBe("2025-01-01");
});

test("withdrawing a CBO takes it and its open tasks away, even from its creator", async () => {
  const trainee = await server.newTrainee();
  const { cbo } = await addShg(trainee);
  await supervisor.post("/assignments", { user_ids: [trainee.user.id], cbo_ids: [cbo.id], task: { title: "Visit" } });
  await supervisor.post("/assignments/withdraw", { user_id: trainee.user.id, cbo_id: cbo.id });
  expect((await trainee.get("/cbos/assigned")).data).toEqual([]);
  expect(await trainee.rows("tasks")).toEqual([]);
  expect((await supervisor.post("/assignments", { user_ids: [newId()], cbo_ids: [cbo.id] })).body.code).toBe(
    "ASSIGNEE_NOT_FOUND",
  );
});

test("a first start gives the sample trainee three pending tasks and a federation with a full SHG", async () => {
  const dataDir = await mkdtemp(join(tmpdir(), "first-start-"));
  const fresh = await startTestServer({ standIn: false, dataDir });
  try {
    const [actor] = await listUsers(fresh.ctx, { role: "trainee" });
    const view = readView(fresh.ctx, { blockId: actor.block_id, actor });
    expect((await view.list("tasks", actor.id)).map(({ status }) => status)).toEqual(["pending", "pending", "pending"]);
    const cbos = await view.list("cbos");
    expect(await Promise.all(cbos.map(({ id }) => view.reaches(id)))).toEqual([true, true, true, true]);
    const full = cbos.find(({ name }) => name.includes("Ganga"));
    expect(await view.list("members", full.id)).toHaveLength(20);
    expect(await loadSubmitBlockers(view, full, fresh.ctx.today())).toEqual([]);
  } finally {
    await fresh.close();
    await rm(dataDir, { recursive: true });
  }
});

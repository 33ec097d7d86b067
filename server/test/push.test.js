import { newId } from "@cooperative-erp/domain";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo, aMeeting, aMember, anShg } from "./support/rows.js";

let server, supervisor, trainee, shg;

const statuses = ({ data }) => data.results.map(({ status, code }) => code ?? status);
const nameOnServer = async () => (await trainee.rows("cbos")).find(({ id }) => id === shg.cbo.id).name;
const renamed = (name, version) => upsert("cbos", { ...shg.cbo, name }, version);

beforeAll(async () => {
  server = await startTestServer();
  supervisor = await server.signIn(PHONES.supervisor);
});
beforeEach(async () => {
  trainee = await server.newTrainee();
  shg = anShg();
  await trainee.save(...shg.ops);
});
afterAll(() => server.close());

test("an op sent again, even at the same moment, gets its first result and changes nothing", async () => {
  const ops = [
    upsert("meetings", aMeeting(shg)),
    renamed("Stale", 0),
    upsert("members", aMember(shg.cbo, { name: "" })),
  ];
  const replies = await Promise.all([trainee.push(ops), trainee.push(ops), trainee.push(ops)]);
  await trainee.save(renamed("Newer", 1));
  replies.push(await trainee.push(ops));
  expect(statuses(replies[0])).toEqual(["ok", "conflict", "REQUIRED"]);
  for (const { data } of replies) expect(data.results).toEqual(replies[0].data.results);
  expect((await trainee.rows("meetings")).map(({ version }) => version)).toEqual([1]);
});

test("a conflict is 409 with the server's copy, and fails the later ops on its row only", async () => {
  await supervisor.save(renamed("Theirs", 1));
  const reply = await trainee.push([renamed("Mine", 1), renamed("Mine again", 2), upsert("members", aMember(shg.cbo))]);
  expect([reply.status, statuses(reply)]).toEqual([409, ["conflict", "conflict", "ok"]]);
  expect(reply.data.results[0].server).toMatchObject({ version: 2, name: "Theirs", updated_by: supervisor.user.id });
  expect(await nameOnServer()).toBe("Theirs");
});

test("of many edits made at once on one version, exactly one wins", async () => {
  const replies = await Promise.all(Array.from({ length: 12 }, (_, n) => trainee.push([renamed(`Name ${n}`, 1)])));
  const outcomes = replies.flatMap(statuses);
  expect(outcomes.filter((status) => status === "ok")).toHaveLength(1);
  expect(await nameOnServer()).toBe(`Name ${outcomes.indexOf("ok")}`);
});

test("a malformed op is refused by itself", async () => {
  const good = () => upsert("cbos", aCbo());
  const reply = await trainee.push([
    { ...good(), table: "nothing" },
    { ...good(), row_id: "1' OR '1" },
    { ...good(), version: "0" },
    { ...good(), payload: [] },
    { ...good(), row_id: newId() },
    { ...good(), version: 3 },
    upsert("cbos", aCbo({ name: "a\0b" })),
    upsert("members", aMember({ id: { a: 1 } })),
    good(),
  ]);
  expect(statuses(reply).join(" ")).toBe(
    "BAD_OP BAD_OP BAD_OP BAD_PAYLOAD BAD_PAYLOAD ROW_UNKNOWN UNSTORABLE_TEXT INVALID_VALUE ok",
  );
});

test.each(["गगा 🌾", `'); DROP TABLE records; -- \\ " $1 :id ?`, "PRAGMA INDEX_LIST sqlite_master"])(
  "text comes back as it was typed: %s",
  async (name) => {
    await trainee.save(renamed(name, 1));
    expect(await nameOnServer()).toBe(name);
  },
);

test("a wrong epoch or history applies nothing", async () => {
  const ops = [renamed("Late", 1)];
  expect((await trainee.push(ops, { epoch: 0 })).body).toMatchObject({ status: 410, code: "TRAINING_RESET" });
  expect((await trainee.push(ops, { history: newId() })).body).toMatchObject({ status: 412, code: "HISTORY_CHANGED" });
  expect(await nameOnServer()).toBe(shg.cbo.name);
  expect(statuses(await trainee.push(ops))).toEqual(["ok"]);
});

test("an edit of a deleted row conflicts, and its history keeps every version", async () => {
  const [member] = shg.members;
  await trainee.save(upsert("members", { ...member, name: "Second" }, 1), deletion("members", member.id, 2));
  const [result] = (await supervisor.push([upsert("members", member, 2)])).data.results;
  expect(result).toMatchObject({ status: "conflict", server: { op: "delete", version: 3, payload: null } });
  const { data } = await supervisor.get(`/records/members/${member.id}/history`);
  expect(data.map(({ op, payload }) => payload?.name ?? op)).toEqual([member.name, "Second", "delete"]);
});

test("two phones cannot both take an SHG's last seat", async () => {
  const nearlyFull = anShg({}, 19);
  await trainee.save(...nearlyFull.ops);
  const add = (client) => client.push([upsert("members", aMember(nearlyFull.cbo))]);
  expect((await Promise.all([add(trainee), add(supervisor)])).flatMap(statuses).sort()).toEqual(["MEMBER_LIMIT", "ok"]);
});

import { assignmentId, unpackShelves } from "@cooperative-erp/domain";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo, aMeeting, anShg } from "./support/rows.js";

let server, supervisor, trainee, shg, meeting, since;
let clockOffset = 0;

const idsOf = ({ changes }, table, op = "upsert") =>
  changes.filter((change) => change.table === table && change.op === op).map(({ row_id }) => row_id);

function assign(cbo, { withdrawn = false, version = 0 } = {}) {
  const row = { id: assignmentId(trainee.user.id, cbo.id), user_id: trainee.user.id, cbo_id: cbo.id, withdrawn };
  return supervisor.save(upsert("assignments", row, version));
}

beforeAll(async () => {
  server = await startTestServer({ now: () => Date.now() + clockOffset });
  supervisor = await server.signIn(PHONES.supervisor);
});
beforeEach(async () => {
  clockOffset = 0;
  trainee = await server.newTrainee();
  shg = anShg();
  meeting = aMeeting(shg);
  await supervisor.save(...shg.ops, upsert("meetings", meeting));
  since = (await trainee.pull()).next_since;
});
afterAll(() => server.close());

describe("pull", () => {
  test.each([1, 4, 1000])("a newly assigned CBO's older rows arrive once, in pages of %i", async (limit) => {
    await assign(shg.cbo);
    const pulled = await trainee.pull(since, { limit });
    expect(idsOf(pulled, "members")).toEqual(shg.members.map(({ id }) => id));
    expect(idsOf(pulled, "meetings")).toEqual([meeting.id]);
    expect(await trainee.pull(pulled.next_since)).toMatchObject({ changes: [], next_since: pulled.next_since });
  });

  test("`cbos` narrows it to those downloaded, but her own rows still come", async () => {
    await assign(shg.cbo);
    expect((await trainee.pull(since, { cbos: "" })).changes.map(({ table }) => table)).toEqual(["assignments"]);
    const posted = await trainee.post("/sync/pull", { since, cbos: [shg.cbo.id] });
    expect(idsOf(posted.data, "cbos")).toEqual([shg.cbo.id]);
  });

  test("rows edited between pages are not skipped", async () => {
    await assign(shg.cbo);
    const { data: first } = await trainee.get(`/sync/pull?since=${since}&limit=4`);
    const edited = [shg.members[0], shg.members[8]];
    await supervisor.save(...edited.map((member) => upsert("members", { ...member, name: "Edited" }, 1)));
    const changes = [...first.changes, ...(await trainee.pull(first.next_since, { limit: 4 })).changes];
    const names = new Map(changes.map(({ row_id, payload }) => [row_id, payload.name]));
    for (const member of shg.members)
      expect(names.get(member.id)).toBe(edited.includes(member) ? "Edited" : member.name);
  });

  test("a row written after the server's clock goes back is not skipped", async () => {
    clockOffset = -3_600_000;
    const cbo = aCbo();
    await trainee.save(upsert("cbos", cbo));
    expect(idsOf(await trainee.pull(since), "cbos")).toEqual([cbo.id]);
  });

  test("deletes and withdrawals arrive, and nothing after them", async () => {
    const empty = aCbo();
    await assign(shg.cbo);
    await trainee.save(upsert("cbos", empty));
    const held = await trainee.pull(since);
    await supervisor.save(deletion("cbos", empty.id, 1));
    await assign(shg.cbo, { withdrawn: true, version: 1 });
    await supervisor.save(upsert("meetings", aMeeting(shg, { date: "2024-05-05" })));
    const pulled = await trainee.pull(held.next_since, { cbos: [shg.cbo.id, empty.id].join() });
    expect(idsOf(pulled, "cbos", "delete")).toEqual([empty.id, shg.cbo.id]);
    expect(pulled.withdrawn).toEqual([shg.cbo.id, empty.id]);
    expect(idsOf(pulled, "meetings")).toEqual([]);
  });

  test("an SHG that joins her VO later brings its members, read-only, and not its meetings", async () => {
    const vo = aCbo({ type: "VO" });
    await trainee.save(upsert("cbos", vo));
    const before = await trainee.pull(since);
    await supervisor.save(upsert("cbos", { ...shg.cbo, parent_id: vo.id }, 1));
    const pulled = await trainee.pull(before.next_since, { cbos: vo.id });
    expect([idsOf(pulled, "members").length, idsOf(pulled, "meetings").length]).toEqual([10, 0]);
    expect((await trainee.push([upsert("members", shg.members[0], 1)])).data.results[0].code).toBe("OUT_OF_SCOPE");
  });

  test("a cursor from another block starts again, and one that cannot be read is refused", async () => {
    const foreign = (await (await server.signIn(PHONES.otherSupervisor)).pull()).next_since;
    const { data } = await trainee.get(`/sync/pull?since=${foreign}`);
    expect([data.full, idsOf(data, "loan_products").length]).toEqual([true, 1]);
    expect((await trainee.get("/sync/pull?since=yesterday")).status).toBe(422);
  });
});

describe("a bundle", () => {
  const fetchBundle = (headers) => supervisor.get(`/cbos/${shg.cbo.id}/bundle`, headers);

  test("keeps its ETag until one of its own rows changes", async () => {
    const first = await fetchBundle();
    expect(unpackShelves(first.data.shelves).meetings).toMatchObject([meeting]);
    await trainee.save(upsert("cbos", aCbo()));
    expect((await fetchBundle()).headers.get("etag")).toBe(first.headers.get("etag"));
    await supervisor.save(upsert("meetings", aMeeting(shg, { date: "2024-05-05" })));
    const second = await fetchBundle({ range: "bytes=10-", "if-range": first.headers.get("etag") });
    expect([second.status, unpackShelves(second.data.shelves).meetings.length]).toEqual([200, 2]);
  });

  test("can be fetched in ranges", async () => {
    const whole = await fetchBundle();
    const part = (range) => fetchBundle({ range, "if-range": whole.headers.get("etag") });
    const parts = [await part("bytes=0-99"), await part("bytes=100-")];
    expect(parts.map(({ status }) => status)).toEqual([206, 206]);
    expect(JSON.parse(Buffer.concat(parts.map(({ body }) => body)))).toEqual(whole.body);
    expect((await part("bytes=99999999-")).status).toBe(416);
  });

  test("is listed with its size for those it is assigned to", async () => {
    await assign(shg.cbo);
    const [listed, ...others] = (await trainee.get("/cbos/assigned")).data;
    expect([listed.id, others]).toEqual([shg.cbo.id, []]);
    expect(listed.size_bytes).toBeGreaterThan(JSON.stringify(meeting).length);
  });
});

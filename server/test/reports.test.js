import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { writeRecords } from "../services/records.service.js";
import { PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo, aMeeting, anShg } from "./support/rows.js";

const vo = aCbo({ type: "VO", name: "Ekta" });
const [ganga, yamuna] = [anShg({ name: "Ganga", parent_id: vo.id }, 10), anShg({ name: "Yamuna" }, 2)];
let server, supervisor, trainee;

const ask = (query) =>
  supervisor.get(`/reports?${new URLSearchParams({ from: "2024-04-01", to: "2024-05-31", ...query })}`);
const report = async (query) => (await ask(query)).data;

beforeAll(async () => {
  server = await startTestServer();
  [supervisor, trainee] = [await server.signIn(PHONES.supervisor), await server.newTrainee()];
  const thin = aMeeting(yamuna, { date: "2024-05-05" });
  thin.entries[0].present = false;
  const entries = [{ child_cbo_id: ganga.cbo.id, present: true, savings: 300_00, repayment: 0 }];
  const meetings = [aMeeting(ganga), thin, aMeeting({ cbo: vo, members: [] }, { entries })];
  await trainee.save(
    upsert("cbos", vo),
    ...ganga.ops,
    ...yamuna.ops,
    ...meetings.map((row) => upsert("meetings", row)),
  );
});
afterAll(() => server.close());

test("each tier is added up on its own, and shares come from the sums", async () => {
  const { months, total } = await report();
  expect(months).toMatchObject([
    { month: "2024-04", savings: 1000_00, attendance: 1, par30: null },
    { month: "2024-05", savings: 1200_00, attendance: 0.5 },
  ]);
  expect(total).toMatchObject({ savings: 1200_00, attendance: 11 / 12 });
  expect((await report({ tier: "VO" })).total.savings).toBe(300_00);
  expect((await report({ within: vo.id })).cbos).toMatchObject([{ name: "Ganga", savings: 1000_00 }]);
  expect((await report({ from: "2024-04-06", to: "2024-05-04" })).total).toMatchObject({
    savings: 1000_00,
    attendance: null,
  });
});

test("a new or deleted meeting works out again only its own CBO", async () => {
  await report();
  const workedOut = vi.spyOn(server.ctx.reports, "set");
  const meeting = aMeeting(yamuna, { date: "2024-05-12" });
  await trainee.save(upsert("meetings", meeting));
  expect((await report()).total.savings).toBe(1400_00);
  expect(workedOut.mock.calls.map(([key]) => key)).toEqual([expect.stringContaining(yamuna.cbo.id)]);
  await writeRecords(server.ctx, { blockId: trainee.user.block_id }, (tx) => tx.remove("meetings", meeting.id));
  expect((await report()).total.savings).toBe(1200_00);
});

test("practice sets are left out of the block", async () => {
  const practice = aCbo({ practice_owner_id: trainee.user.id });
  const before = await report();
  await writeRecords(server.ctx, { blockId: trainee.user.block_id }, (tx) => tx.put("cbos", practice));
  expect(await report()).toEqual(before);
});

test.each([
  [{ from: "2024-06-01" }, 422],
  [{ from: "2010-01-01" }, 422],
  [{ to: "31/05/2024" }, 422],
  [{ tier: "all" }, 422],
  [{ within: aCbo().id }, 404],
])("%j is refused with %i", async (query, status) => {
  expect((await ask(query)).status).toBe(status);
});

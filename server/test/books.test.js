import { buildBooks, loadBookFacts, memoryView, newId, publishedBooks, reopenedMeeting } from "@cooperative-erp/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { deletion, PHONES, startTestServer, upsert } from "./support/index.js";

let server, supervisor, product;
beforeAll(async () => {
  server = await startTestServer();
  supervisor = await server.signIn(PHONES.supervisor);
  [product] = await supervisor.rows("loan_products");
});
afterAll(() => server.close());

const newCbo = (type, parent) => ({
  id: newId(),
  type,
  name: type,
  village: "Rampur",
  formation_date: "2020-01-01",
  parent_id: parent?.id,
});
const meetingOf = (cbo, date, entries) => ({
  id: newId(),
  cbo_id: cbo.id,
  type: cbo.type,
  status: "submitted",
  date,
  entries,
});
const booksOf = async (client, cbo, query = "") => (await client.get(`/cbos/${cbo.id}/books${query}`)).data;
const taskOn = async (cbo, verb) =>
  (await supervisor.rows("tasks")).find((task) => task.target_id === cbo.id && task.title.startsWith(verb));

async function federation() {
  const trainee = await server.newTrainee();
  const clf = newCbo("CLF");
  const vo = newCbo("VO", clf);
  const shg = newCbo("SHG", vo);
  const member = { id: newId(), cbo_id: shg.id, name: "Asha" };
  await trainee.save(...[clf, vo, shg].map((cbo) => upsert("cbos", cbo)), upsert("members", member));
  const application = (borrower) => ({
    ...{
      id: newId(),
      borrower_type: borrower.type ? "cbo" : "member",
      borrower_id: borrower.id,
      product_id: product.id,
    },
    ...{ amount: 1_200_000, rate_pct: 12, term_months: 12, purpose: "Goats", status: "applied" },
  });
  async function lend(borrower) {
    const loan = application(borrower);
    await trainee.save(upsert("loans", loan));
    await supervisor.save(upsert("loans", { ...loan, status: "approved" }, 1));
    await trainee.save(upsert("loans", { ...loan, status: "disbursed", disbursed_on: "2025-04-10" }, 2));
    return loan;
  }
  return { trainee, clf, vo, shg, member, application, lend };
}

test("the books give the spec's rows on any day, to those who reach the CBO", async () => {
  const { trainee, shg, member, lend } = await federation();
  const loan = await lend(member);
  const meeting = meetingOf(shg, "2025-05-10", [
    { member_id: member.id, present: true, savings: 10_000, repayment: 106_700 },
  ]);
  await trainee.save(upsert("meetings", meeting));

  const books = await booksOf(trainee, shg, "?as_of=2025-05-10");
  expect(books.loans).toMatchObject([
    { id: loan.id, status: "disbursed", instalment: 106_619, outstanding: 1_105_300 },
  ]);
  expect(books.repayments).toMatchObject([
    { loan_id: loan.id, meeting_id: meeting.id, interest: 12_000, principal: 94_700 },
  ]);
  expect(books.ledger_entries).toContainEqual(
    expect.objectContaining({ cbo_id: shg.id, account: "savings_held", credit: 10_000, source_id: meeting.id }),
  );
  expect(books.par30).toBe(0);
  expect((await booksOf(trainee, shg, "?as_of=2025-07-11")).par30).toBe(1);
  expect(await booksOf(trainee, shg, "?as_of=2025-04-09")).toMatchObject({ ledger_entries: [], par30: null });

  expect((await trainee.get(`/cbos/${shg.id}/books?as_of=10/05/2025`)).status).toBe(422);
  expect((await (await server.newTrainee()).get(`/cbos/${shg.id}/books`)).status).toBe(403);
  expect((await trainee.get(`/cbos/${newId()}/books`)).status).toBe(404);
});

test("a phone that holds one tier computes the server's books, also after a line is corrected away", async () => {
  const { trainee, clf, vo, shg, member, lend } = await federation();
  const loans = [await lend(vo), await lend(shg), await lend(member)];
  const line = (cbo) => [{ child_cbo_id: cbo.id, savings: 20_000, repayment: 106_700 }];
  const corrected = meetingOf(vo, "2025-06-10", line(shg));
  await trainee.save(
    ...[meetingOf(clf, "2025-05-10", line(vo)), meetingOf(vo, "2025-05-10", line(shg)), corrected].map((row) =>
      upsert("meetings", row),
    ),
    ...loans.map((loan) => upsert("repayments", { id: newId(), loan_id: loan.id, date: "2025-04-25", amount: 50_000 })),
  );
  const tiers = [clf, vo, shg];
  const first = await Promise.all(tiers.map((cbo) => trainee.pull(0, { cbos: cbo.id })));
  const reopened = reopenedMeeting(corrected, { reason: "Wrong SHG", actor: trainee.user, today: "2025-06-11" });
  await trainee.save(upsert("meetings", { ...reopened, status: "submitted", entries: [] }, 1));

  for (const [index, cbo] of tiers.entries()) {
    const later = await trainee.pull(first[index].next_since, { cbos: cbo.id });
    const newest = new Map([...first[index].changes, ...later.changes].map((change) => [change.row_id, change]));
    const rows = {};
    for (const { table, payload } of newest.values()) (rows[table] ??= []).push(payload);
    const onPhone = publishedBooks(buildBooks(await loadBookFacts(memoryView(rows), cbo.id), "2025-12-31"));
    expect(await booksOf(trainee, cbo, "?as_of=2025-12-31")).toMatchObject(JSON.parse(JSON.stringify(onPhone)));
  }
});

test("an application is a task for the supervisor until she decides it, which a trainee cannot", async () => {
  const { trainee, shg, member, application } = await federation();
  const loan = application(member);
  await trainee.save(upsert("loans", loan));
  expect(await taskOn(shg, "Decide")).toMatchObject({ status: "pending" });
  const { data } = await trainee.push([upsert("loans", { ...loan, status: "approved" }, 1)]);
  expect(data.results).toMatchObject([{ status: "rejected", code: "FORBIDDEN" }]);
  await supervisor.save(upsert("loans", { ...loan, status: "rejected" }, 1));
  expect(await taskOn(shg, "Decide")).toMatchObject({ status: "done" });
});

test("when two phones overpay a loan, the excess is kept and the supervisor is told", async () => {
  const { trainee, shg, member, lend } = await federation();
  const loan = await lend(member);
  const [one, other] = [1, 2].map(() => ({ id: newId(), loan_id: loan.id, date: "2025-04-10", amount: 1_200_000 }));
  await trainee.save(upsert("repayments", one));
  expect(await taskOn(shg, "Settle")).toBeUndefined();
  await trainee.save(upsert("repayments", other));
  expect((await booksOf(trainee, shg)).balances).toMatchObject({ cash: 1_200_000, unallocated_receipts: 1_200_000 });
  expect(await taskOn(shg, "Settle")).toMatchObject({
    status: "pending",
    title: expect.stringContaining("₹12,000.00"),
  });
  await supervisor.save(deletion("repayments", other.id, 1));
  expect(await taskOn(shg, "Settle")).toMatchObject({ status: "done" });
});

// A small invented federation held in memory, written to through the same gate as the app and the server use.
import {
  buildBooks,
  checkDelete,
  checkWrite,
  cutOffId,
  definitionOf,
  loadBookFacts,
  memoryView,
  newId,
} from "../../src/index.js";

export const TODAY = "2028-12-31";
export const trainee = { id: newId(), role: "trainee" };
export const supervisor = { id: newId(), role: "supervisor" };
export const rupees = (amount) => Math.round(amount * 100);

export function createWorld({ memberCount = 12 } = {}) {
  const cbo = (type, parent) => ({
    id: newId(),
    type,
    name: type,
    parent_id: parent?.id,
    formation_date: "2020-01-01",
  });
  const clf = cbo("CLF");
  const vo = cbo("VO", clf);
  const [shg, sister] = [cbo("SHG", vo), cbo("SHG", vo)];
  const members = Array.from({ length: memberCount }, (_, index) => ({
    id: newId(),
    cbo_id: shg.id,
    name: `Member ${index + 1}`,
    serial: index + 1,
  }));
  const product = { id: newId(), name: "General", rate_pct: 12, max_amount: rupees(50_000), max_term_months: 24 };
  const rows = { cbos: [clf, vo, shg, sister], members, loan_products: [product] };
  const view = memoryView(rows);

  async function save(table, payload, actor = trainee) {
    const before = payload.id && (await view.get(table, payload.id));
    const context = { payload: { id: newId(), ...payload }, before, actor, today: TODAY, view };
    const { row } = await checkWrite(definitionOf(table), context);
    const stored = { ...row, created_by: before?.created_by ?? actor.id };
    rows[table] = [...(rows[table] ?? []).filter(({ id }) => id !== row.id), stored];
    return stored;
  }

  async function remove(table, before, actor = trainee) {
    await checkDelete(definitionOf(table), { before, actor, today: TODAY, view });
    rows[table] = rows[table].filter(({ id }) => id !== before.id);
  }

  const borrowing = (borrower) => ({
    borrower_type: borrower.type ? "cbo" : "member",
    borrower_id: borrower.id,
    rate_pct: 12,
  });
  const apply = (borrower, terms) =>
    save("loans", {
      ...borrowing(borrower),
      product_id: product.id,
      amount: rupees(12_000),
      term_months: 12,
      ...terms,
    });

  return {
    ...{ clf, vo, shg, sister, members, product, rows, view, save, remove, apply },
    async lend(borrower, day, terms) {
      const approved = await save("loans", { ...(await apply(borrower, terms)), status: "approved" }, supervisor);
      return save("loans", { ...approved, status: "disbursed", disbursed_on: day });
    },
    running: (borrower, day, amount, running) =>
      save("loans", { ...borrowing(borrower), status: "disbursed", disbursed_on: day, amount, running }),
    repay: (loan, date, amount) => save("repayments", { loan_id: loan.id, date, amount }),
    meet: (group, date, entries, more) =>
      save("meetings", { cbo_id: group.id, type: group.type, status: "submitted", date, entries, ...more }),
    cutOff: (group, date, figures, actor) =>
      save("cut_offs", { id: cutOffId(group.id), cbo_id: group.id, date, ...figures }, actor),
    facts: (group) => loadBookFacts(view, group.id),
    books: async (group, day = TODAY) => buildBooks(await loadBookFacts(view, group.id), day),
  };
}

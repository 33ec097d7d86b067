// Loans to take from request to payout: `{ cbo, parties, loans, cost }`. `cost` is charged for each one left out.
import { loadBookFacts } from "../../books/facts.js";
import { sortBy } from "../../values/index.js";
import { entry } from "../marking/entries.js";
import { pairUp } from "./pairUp.js";

const nameIn = (parties, id) => parties.find((party) => party.id === id)?.name;

const answersOf = (line, loan, parties) => ({
  [`${line}/loan`]: loan.id,
  [`${line}/borrower`]: nameIn(parties, loan.borrower_id),
  [`${line}/amount`]: loan.amount,
  [`${line}/rate_pct`]: loan.rate_pct,
  [`${line}/term_months`]: loan.term_months,
  [`${line}/paid_out`]: loan.status === "disbursed",
  [`${line}/disbursed_on`]: loan.disbursed_on,
  [`${line}/mode`]: loan.mode ?? "cash",
});

function entriesOf({ cbo, parties, cost }, loan) {
  const line = loan.id;
  const right = answersOf(line, loan, parties);
  const opens = ({ [`${line}/loan`]: loanId }) => [loanId ? "Loan" : "LoanForm", { cboId: cbo.id, loanId }];
  const cell = (column, type, step, details) =>
    entry(column, type, right[`${line}/${column}`], {
      line,
      subject: nameIn(parties, loan.borrower_id),
      step,
      opens,
      ...details,
    });
  const applied = { needs: `${line}/loan` };
  const paid = { needs: `${line}/paid_out` };
  return [
    cell("loan", "record", "apply", { cost }),
    cell("borrower", "text", "apply", { ...applied, slip: "wrong_member" }),
    cell("amount", "amount", "apply", applied),
    cell("rate_pct", "number", "apply", applied),
    cell("term_months", "number", "apply", applied),
    cell("paid_out", "step", "pay_out", { ...applied, cost: 60 }),
    cell("disbursed_on", "day", "pay_out", paid),
    cell("mode", "choice", "pay_out", paid),
  ];
}

/** The loans that she has applied for. A rejected one counts only until another takes its place. */
export async function loadApplications({ cbo }, view) {
  const facts = await loadBookFacts(view, cbo.id);
  return sortBy(
    (facts?.loans ?? []).filter((loan) => !loan.running),
    ({ status }) => status === "rejected",
    ({ status }) => status !== "disbursed",
    ({ updated_at }) => -updated_at,
  );
}

async function read(part, view) {
  const hers = await loadApplications(part, view);
  const stands = (loan) => loan.status !== "rejected";
  const isForSame = (right, loan) => right.borrower_id === loan.borrower_id;
  const pairs = pairUp(part.loans, hers, [
    (right, loan) => stands(loan) && isForSame(right, loan),
    (_, loan) => stands(loan),
    isForSame,
    () => true,
  ]);
  return Object.assign({}, ...[...pairs].map(([right, loan]) => answersOf(right.id, loan, part.parties)));
}

const writes = ({ parties, loans }, answers) =>
  loans
    .filter(({ id }) => answers[`${id}/loan`])
    .map((loan) => {
      const answer = (column) => answers[`${loan.id}/${column}`];
      const row = {
        ...loan,
        borrower_id: parties.find(({ name }) => name === answer("borrower"))?.id ?? loan.borrower_id,
        amount: answer("amount"),
        rate_pct: answer("rate_pct") || 0,
        term_months: answer("term_months"),
        mode: answer("mode"),
        ...(answer("paid_out") ? { disbursed_on: answer("disbursed_on") } : { status: "approved", disbursed_on: null }),
      };
      return { table: "loans", row };
    });

const papers = ({ parties, loans }) =>
  loans.map((loan) => ({
    title: "loan_request",
    subject: nameIn(parties, loan.borrower_id),
    fields: [
      ["amount", { paise: loan.amount }],
      ["rate_pct", loan.rate_pct],
      ["term_months", loan.term_months],
      ["purpose", { word: loan.borrower_type === "cbo" ? "on_lending" : "livelihood" }],
    ],
    closing: [
      ["disbursed_on", { day: loan.disbursed_on }],
      ["mode", { word: loan.mode ?? "cash" }],
    ],
  }));

export const loansPart = {
  entries: (part) => part.loans.flatMap((loan) => entriesOf(part, loan)),
  read,
  writes,
  papers,
};

// An opening position to enter: `{ cbo, parties, cutOff, loans }`, where the last two are the right ones.
import { CUT_OFF_ASSETS, CUT_OFF_SOURCES } from "../../books/cutOff.js";
import { groupBy, stableId, sumBy } from "../../values/index.js";
import { entry } from "../marking/entries.js";

const BALANCES = [...CUT_OFF_ASSETS, ...CUT_OFF_SOURCES];
const LOAN_DETAILS = { rate_pct: "number", instalment: "amount", unpaid_interest: "amount", oldest_due: "day" };

function answersOf(cutOff, loans) {
  const answers = { cut_off: cutOff.id, date: cutOff.date };
  for (const account of BALANCES) answers[`balances/${account}`] = cutOff[account];
  for (const line of cutOff.entries) answers[`${line.member_id}/savings`] = line.savings;
  for (const [id, hers] of groupBy(loans, (loan) => loan.borrower_id)) {
    const details = { rate_pct: hers[0].rate_pct, ...hers[0].running };
    answers[`${id}/outstanding`] = sumBy(hers, ({ amount }) => amount);
    for (const column of Object.keys(LOAN_DETAILS)) answers[`${id}/${column}`] = details[column];
  }
  return answers;
}

function entries({ cbo, parties, cutOff, loans }) {
  const right = answersOf(cutOff, loans);
  const at = (focus) => () => ["CutOff", { cboId: cbo.id, focus }];
  const cell = (line, column, type, details) =>
    entry(column, type, right[`${line}/${column}`], { line, needs: "cut_off", opens: at(column), ...details });
  const loanOf = ({ id, name }) => {
    const details = { subject: name, step: "running_loans", opens: at("loans") };
    const outstanding = cell(id, "outstanding", "amount", details);
    const terms = outstanding.right ? Object.entries(LOAN_DETAILS) : [];
    return [
      outstanding,
      ...terms.map(([column, type]) => cell(id, column, type, { ...details, needs: outstanding.key })),
    ];
  };
  return [
    entry("cut_off", "record", true, { step: "cut_off", cost: 100, opens: at() }),
    entry("date", "day", cutOff.date, { step: "cut_off", needs: "cut_off", opens: at("date") }),
    ...BALANCES.map((account) => cell("balances", account, "amount", { step: "cut_off" })),
    ...parties.map(({ id, name }) =>
      cell(id, "savings", "amount", { subject: name, step: "cut_off", opens: at(`entries.${id}.savings`) }),
    ),
    ...parties.flatMap(loanOf),
  ];
}

async function read({ cbo, cutOff: { id } }, view) {
  const cutOff = await view.get("cut_offs", id);
  const running = (await view.list("loans", cbo.id)).filter((loan) => loan.running);
  return cutOff ? answersOf(cutOff, running) : {};
}

function writes({ parties, cutOff, loans: [usual] }, answers) {
  if (!answers.cut_off) return [];
  const row = {
    ...cutOff,
    date: answers.date,
    ...Object.fromEntries(BALANCES.map((account) => [account, answers[`balances/${account}`] || 0])),
    entries: parties.map(({ id }) => ({ member_id: id, savings: answers[`${id}/savings`] || 0 })),
  };
  const loanOf = ({ id }) => ({
    ...usual,
    id: stableId(cutOff.id, id),
    borrower_id: id,
    amount: answers[`${id}/outstanding`],
    rate_pct: answers[`${id}/rate_pct`] ?? usual.rate_pct,
    disbursed_on: row.date,
    running: {
      instalment: answers[`${id}/instalment`] || usual.running.instalment,
      unpaid_interest: answers[`${id}/unpaid_interest`] || 0,
      oldest_due: answers[`${id}/oldest_due`] || usual.running.oldest_due,
    },
  });
  const loans = parties.map(loanOf).filter(({ amount }) => amount > 0);
  return [{ table: "cut_offs", row }, ...loans.map((loan) => ({ table: "loans", row: loan }))];
}

function papers({ cbo, parties, cutOff, loans }) {
  const nameOf = (id) => parties.find((party) => party.id === id).name;
  return [
    {
      title: "balance_sheet",
      subject: cbo.name,
      fields: [
        ["date", { day: cutOff.date }],
        ...BALANCES.filter((account) => cutOff[account]).map((account) => [account, { paise: cutOff[account] }]),
      ],
      table: {
        columns: ["member", "savings"],
        rows: cutOff.entries.map((line) => [{ name: nameOf(line.member_id) }, { paise: line.savings }]),
        total: [{ word: "total" }, { paise: sumBy(cutOff.entries, ({ savings }) => savings) }],
      },
    },
    ...loans.map(({ borrower_id, amount, rate_pct, running }) => ({
      title: "loan_passbook",
      subject: nameOf(borrower_id),
      fields: [
        ["outstanding", { paise: amount }],
        ["rate_pct", rate_pct],
        ["instalment", { paise: running.instalment }],
        ["unpaid_interest", { paise: running.unpaid_interest ?? 0 }],
        ["oldest_due", { day: running.oldest_due }],
      ],
    })),
  ];
}

export const cutOffPart = { entries, read, writes, papers };

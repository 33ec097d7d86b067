import {
  CUT_OFF_ASSETS,
  CUT_OFF_SOURCES,
  cutOffId,
  definitionOf,
  isFederation,
  isPaise,
  partyField,
  readRow,
  sumBy,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { useForm } from "../forms/useForm";
import { saveRecords, today } from "../records";
import { byParty, linesByParty, renamingFields } from "./lines";

export const CUT_OFF_AMOUNTS = [...CUT_OFF_ASSETS, ...CUT_OFF_SOURCES];

const total = (amounts) => sumBy(amounts, (amount) => (isPaise(amount) ? amount : 0));

/** The running loans that belong to this CBO's cut-off. The rest were entered at another tier's. */
export const isOfCutOff = (facts, loan) => Boolean(loan.running) && loan.disbursed_on === facts.cutOff?.date;

/** What the group has, what it owes, and the accumulated surplus that balances them. */
export function openingPosition(values, cbo) {
  const lent = (isTaken) =>
    values.loans.filter((loan) => (loan.borrower_id === cbo.id) === isTaken).map((loan) => loan.amount);
  const savings = Object.values(values.entries).map((line) => line.savings);
  const assets = total([...CUT_OFF_ASSETS.map((name) => values[name]), ...lent(false)]);
  const owed = total([...CUT_OFF_SOURCES.map((name) => values[name]), ...savings, ...lent(true)]);
  return { assets, owed, surplus: assets - owed };
}

function openingValues(facts) {
  const blank = Object.fromEntries(CUT_OFF_AMOUNTS.map((name) => [name, null]));
  return {
    ...{ ...blank, id: cutOffId(facts.cbo.id), cbo_id: facts.cbo.id, date: today() },
    ...facts.cutOff,
    entries: linesByParty(facts.parties, facts.cutOff?.entries ?? [], { savings: null }),
    loans: facts.loans.filter((loan) => isOfCutOff(facts, loan)),
  };
}

async function runningLoanRow(loan, index, { cbo, date }) {
  const borrower_type = isFederation(cbo) || loan.borrower_id === cbo.id ? "cbo" : "member";
  const row = { ...loan, borrower_type, status: "disbursed", disbursed_on: date };
  await renamingFields(
    (field) => `loans.${index}.${field}`,
    () => readRow(definitionOf("loans"), row),
  );
  return row;
}

export function useCutOffForm(facts, onSaved) {
  const { cbo } = facts;
  const [defaultValues] = useState(() => openingValues(facts));

  async function save({ loans, ...values }) {
    const entries = Object.entries(values.entries)
      .filter(([, line]) => line.savings)
      .map(([id, { savings }]) => ({ [partyField(cbo)]: id, savings }));
    const row = { ...values, entries };
    await renamingFields(byParty(entries), async () => {
      readRow(definitionOf("cut_offs"), row);
      const rows = await Promise.all(loans.map((loan, index) => runningLoanRow(loan, index, { cbo, date: row.date })));
      const removed = defaultValues.loans.filter(({ id }) => !loans.some((loan) => loan.id === id));
      await saveRecords([
        { table: "cut_offs", row },
        ...removed.map(({ id }) => ({ table: "loans", remove: id })),
        ...rows.map((loan) => ({ table: "loans", row: loan })),
      ]);
    });
    onSaved();
  }

  return { ...useForm({ defaultValues, draftKey: `cut-off/${cbo.id}`, onSubmit: save }), table: "cut_offs" };
}

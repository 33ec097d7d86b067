// A voucher is a receipt, payment or transfer that belongs to no member and no loan given.
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { authorOrSupervisors, bookDateProblem, modeField } from "./bookRules.js";

const { required } = field;

/** The accounts of each kind. The one left out is cash or bank, by the voucher's mode. */
export const VOUCHER_KINDS = {
  expense: { debit: "other_costs" },
  honorarium: { debit: "honorarium" },
  bank_deposit: { debit: "bank", credit: "cash" },
  bank_withdrawal: { debit: "cash", credit: "bank" },
  fee: { credit: "fines_and_fees" },
  grant: { credit: "grants" },
  share_capital: { credit: "share_capital" },
  bank_interest: { debit: "bank", credit: "bank_interest" },
  bank_loan_taken: { credit: "bank_loan" },
  bank_loan_repaid: { debit: "bank_loan" },
  bank_loan_interest: { debit: "interest_paid" },
  excess_refunded: { debit: "unallocated_receipts" },
  excess_recovered: { credit: "unallocated_payments" },
};

export const voucherFields = {
  kind: required(field.oneOf(Object.keys(VOUCHER_KINDS))),
  amount: required(field.positivePaise()),
  mode: modeField(),
  note: field.text(200),
};

/** One made between meetings. A meeting keeps its own in its `vouchers`. */
export const vouchers = defineRecord({
  table: "vouchers",
  scope: "cbo",
  fields: { cbo_id: required(field.id()), date: required(field.day()), ...voucherFields },
  mayWrite: authorOrSupervisors,
  mayDelete: authorOrSupervisors,
  async check({ row, home, today, view }) {
    const cbo = await view.get("cbos", home);
    if (!cbo) return [problem("MISSING_OWNER")];
    return [await bookDateProblem({ cbo, day: row.date, today, view })];
  },
});

import {
  definitionOf,
  isFederation,
  newId,
  openLoanAccounts,
  overpaymentProblem,
  Refusal,
  storedFields,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { askForText, toast } from "../../components";
import { t } from "../../i18n";
import { useForm } from "../forms/useForm";
import { saveRecord, today } from "../records";

function newApplication(products, meetingId) {
  const [only] = products.length === 1 ? products : [];
  const chosen = { product_id: only?.id ?? null, rate_pct: only?.rate_pct ?? null };
  return {
    id: newId(),
    status: "applied",
    borrower_type: "member",
    applied_on: today(),
    request_meeting_id: meetingId,
    ...chosen,
  };
}

export function useApplicationForm({ facts, products, loan, meetingId, onSaved }) {
  const { cbo } = facts;
  const [defaultValues] = useState(() => loan ?? newApplication(products, meetingId));
  return useForm({
    table: "loans",
    defaultValues,
    draftKey: `loan/${cbo.id}/${loan?.id ?? "new"}`,
    async onSubmit(values) {
      const borrower_type = isFederation(cbo) || values.borrower_id === cbo.id ? "cbo" : "member";
      await saveRecord("loans", { ...values, borrower_type });
      toast.success(t("loans.applied"));
      onSaved(values.id);
    },
  });
}

/** The terms typed so far, once they are enough for a schedule. */
export function useTypedTerms(form) {
  const [amount, rate_pct, term_months] = useWatch({
    control: form.control,
    name: ["amount", "rate_pct", "term_months"],
  });
  const terms = { amount, rate_pct, term_months };
  const { schema } = definitionOf("loans");
  return term_months && schema.pick(Object.keys(terms)).isValidSync(terms, { strict: true }) ? terms : null;
}

export function usePayoutForm(loan, onSaved) {
  const [defaultValues] = useState(() => ({
    ...storedFields(definitionOf("loans"), loan),
    version: loan.version,
    status: "disbursed",
    disbursed_on: loan.disbursed_on ?? today(),
    mode: loan.mode ?? "cash",
  }));
  return useForm({
    table: "loans",
    defaultValues,
    async onSubmit(values) {
      await saveRecord("loans", values);
      toast.success(t("loans.paidOut"));
      onSaved?.();
    },
  });
}

export const accountsOfLoan = (facts, loan, day) =>
  openLoanAccounts(facts, day).filter((account) => account.loan.id === loan.id);

export function useRepaymentForm(facts, loan, onSaved) {
  const [defaultValues] = useState(() => ({
    ...{ id: newId(), loan_id: loan.id, borrower_type: loan.borrower_type },
    ...{ date: today(), amount: null, mode: "cash" },
  }));
  return useForm({
    table: "repayments",
    defaultValues,
    draftKey: `repayment/${loan.id}`,
    async onSubmit(values) {
      const { date: day, amount } = values;
      const accounts = accountsOfLoan(facts, loan, day);
      const tooMuch = day >= loan.disbursed_on && overpaymentProblem({ accounts, day, amount }, "amount");
      if (tooMuch) throw new Refusal([tooMuch]);
      await saveRecord("repayments", values);
      toast.success(t("loans.repaid"));
      onSaved();
    },
  });
}

export async function approveLoan(loan) {
  await saveRecord("loans", { ...loan, status: "approved" });
  toast.success(t("loans.approved"));
}

export async function rejectLoan(loan) {
  const words = {
    title: t("loans.reject"),
    label: t("fields.loans.rejection_reason"),
    confirmLabel: t("loans.reject"),
  };
  const rejection_reason = await askForText({ ...words, danger: true });
  if (rejection_reason !== null) await saveRecord("loans", { ...loan, status: "rejected", rejection_reason });
}

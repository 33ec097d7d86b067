import { buildBooks, formatAmount, isSupervising, loadBookFacts } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, CountCard, DataTable, Grid, KeyValues, Notice, Screen, Section } from "../../components";
import { removeAfterAsking } from "../../features/books/removeAfterAsking";
import { partyName } from "../../features/books/words";
import { today, useLiveQuery } from "../../features/records";
import { useUser } from "../../features/session";
import { DuesGate } from "../../features/training/DuesGate";
import { formatDay } from "../../i18n";
import { BooksGate } from "../books/BooksGate";
import { Decision, Payout, Repayment } from "./LoanActions";
import { LoanChips, Schedule, splitColumns } from "./LoanParts";

function Details({ facts, loan, product, showDues }) {
  const { t } = useTranslation();
  const isOpen = loan.status === "disbursed";
  const item = (name, value) => value != null && { label: t(`fields.loans.${name}`), value };
  const items = [
    {
      label: t("loans.lender"),
      value: partyName(facts, loan.borrower_id === facts.cbo.id ? facts.cbo.parent_id : facts.cbo.id),
    },
    item("product_id", product?.name),
    { label: t(loan.running ? "loans.atCutOff" : "fields.loans.amount"), value: formatAmount(loan.amount) },
    item("rate_pct", String(loan.rate_pct)),
    item("term_months", loan.term_months),
    item("purpose", loan.purpose),
    loan.disbursed_on && {
      label: t(loan.running ? "tables.cut_offs" : "fields.loans.disbursed_on"),
      value: formatDay(loan.disbursed_on),
    },
    isOpen && { label: t("loans.nextDue"), value: formatDay(loan.next_due_on) },
    isOpen && showDues && { label: t("loans.interestDue"), value: formatAmount(loan.interest_due) },
    isOpen && showDues && { label: t("loans.dueNow"), value: formatAmount(loan.due) },
  ];
  return (
    <Card>
      <KeyValues items={items} />
    </Card>
  );
}

function Repayments({ facts, repayments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (repayments.length === 0) return null;
  function open({ meeting_id, source_id }) {
    if (!meeting_id) return removeAfterAsking("repayments", source_id);
    const isOwn = facts.meetings.some(({ id }) => id === meeting_id);
    return navigation.navigate("Meeting", { cboId: isOwn ? facts.cbo.id : facts.cbo.parent_id, meetingId: meeting_id });
  }
  const action = (row) => (
    <Button
      compact
      variant="ghost"
      label={t(row.meeting_id ? "tables.meetings" : "common.delete")}
      onPress={() => open(row)}
    />
  );
  const columns = [
    { key: "date", title: t("books.columns.date"), render: (row) => formatDay(row.date) },
    ...splitColumns(t),
    { key: "action", title: t("loans.entry"), numeric: true, render: action },
  ];
  return (
    <Section title={t("loans.repayments")}>
      <DataTable columns={columns} rows={[...repayments].reverse()} />
    </Section>
  );
}

function Loan({ facts, stored, loan, product, repayments, showDues }) {
  const { t } = useTranslation();
  const mayCorrect =
    isSupervising(useUser()) && stored.status === "disbursed" && !stored.running && !stored.payout_meeting_id;
  const [isCorrecting, setCorrecting] = useState(false);
  const [savedCount, setSavedCount] = useState(0);
  return (
    <Screen narrow title={partyName(facts, loan.borrower_id)} subtitle={t("tables.loans")}>
      <LoanChips loan={loan} />
      {loan.rejection_reason ? (
        <Notice tone="danger" title={t("values.rejected")} message={loan.rejection_reason} />
      ) : null}
      <Grid minWidth={150}>
        <CountCard label={t("fields.loans.instalment")} count={formatAmount(loan.instalment)} />
        {loan.disbursed_on ? (
          <CountCard tone="neutral" label={t("loans.outstanding")} count={formatAmount(loan.outstanding)} />
        ) : null}
      </Grid>
      <Details facts={facts} loan={loan} product={product} showDues={showDues} />
      {stored.status === "applied" && <Decision facts={facts} loan={stored} />}
      {(stored.status === "approved" || isCorrecting) && (
        <Payout facts={facts} loan={stored} onSaved={() => setCorrecting(false)} />
      )}
      {loan.status === "disbursed" && (
        <Repayment
          key={savedCount}
          facts={facts}
          loan={stored}
          showDues={showDues}
          onSaved={() => setSavedCount(savedCount + 1)}
        />
      )}
      <Repayments facts={facts} repayments={repayments} />
      {loan.status !== "rejected" && <Schedule loan={stored} />}
      {mayCorrect && !isCorrecting && (
        <Button variant="ghost" label={t("loans.correctPayout")} onPress={() => setCorrecting(true)} />
      )}
    </Screen>
  );
}

async function loadLoan(view, { cboId, loanId }) {
  const facts = await loadBookFacts(view, cboId);
  const stored = facts?.loans.find(({ id }) => id === loanId);
  if (!stored) return undefined;
  const { loans, borrowings, repayments } = buildBooks(facts, today());
  return {
    facts,
    stored,
    loan: [...loans, ...borrowings].find(({ id }) => id === loanId),
    product: stored.product_id && (await view.get("loan_products", stored.product_id)),
    repayments: repayments.filter(({ loan_id }) => loan_id === loanId),
  };
}

export function LoanScreen({ route: { params } }) {
  const query = useLiveQuery((view) => loadLoan(view, params), [params.cboId, params.loanId]);
  return (
    <BooksGate cboId={params.cboId} query={query}>
      {(data) => <DuesGate>{(showDues) => <Loan key={params.loanId} {...data} showDues={showDues} />}</DuesGate>}
    </BooksGate>
  );
}

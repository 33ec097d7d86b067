import { buildBooks, formatAmount, sortBy } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, CountCard, EmptyState, Grid, ListRow, QueryState, Section, Stack } from "../../components";
import { useBookFacts } from "../../features/books/useBookFacts";
import { joined, partyName, shortAmount } from "../../features/books/words";
import { today } from "../../features/records";
import { formatPercent } from "../../i18n";
import { UnallocatedNotice } from "../books/MoneyParts";
import { LoanChips } from "./LoanParts";

const ORDER = ["applied", "approved", "disbursed", "closed", "rejected"];
const PAGE = 25;

function LoanList({ title, loans, nameOf, onOpen }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  if (loans.length === 0) return null;
  const sorted = sortBy(
    loans,
    ({ status }) => ORDER.indexOf(status),
    ({ days_overdue }) => -days_overdue,
  );
  return (
    <Section title={title}>
      {sorted.slice(0, shown).map((loan) => (
        <ListRow
          key={loan.id}
          title={nameOf(loan)}
          subtitle={joined(
            shortAmount(loan.amount),
            loan.purpose,
            loan.outstanding > 0 && t("loans.owes", { amount: formatAmount(loan.outstanding) }),
          )}
          onPress={() => onOpen(loan.id)}
        >
          <LoanChips loan={loan} />
        </ListRow>
      ))}
      {loans.length > shown && (
        <Button
          variant="ghost"
          label={t("common.showMore", { count: loans.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}

function Loans({ facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cboId = facts.cbo.id;
  const { loans, borrowings, balances, outstanding, par30 } = useMemo(() => buildBooks(facts, today()), [facts]);
  const open = (loanId) => navigation.navigate("Loan", { cboId, loanId });
  return (
    <Stack>
      <Button icon="plus" label={t("loans.new")} onPress={() => navigation.navigate("LoanForm", { cboId })} />
      <UnallocatedNotice balances={balances} />
      {facts.loans.length === 0 && (
        <EmptyState icon="hand-coin-outline" title={t("loans.none")} message={t("loans.noneHint")} />
      )}
      {loans.length > 0 && (
        <Grid>
          <CountCard label={t("loans.outstanding")} count={shortAmount(outstanding)} />
          <CountCard tone={par30 ? "danger" : "success"} label={t("loans.par30")} count={formatPercent(par30)} />
        </Grid>
      )}
      <LoanList
        title={t("loans.given")}
        loans={loans}
        nameOf={(loan) => partyName(facts, loan.borrower_id)}
        onOpen={open}
      />
      <LoanList
        title={t("loans.taken")}
        loans={borrowings}
        nameOf={() => partyName(facts, facts.cbo.parent_id)}
        onOpen={open}
      />
    </Stack>
  );
}

export const LoansTab = ({ cbo }) => (
  <QueryState query={useBookFacts(cbo.id)}>{(facts) => facts && <Loans facts={facts} />}</QueryState>
);

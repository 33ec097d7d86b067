import { formatAmount, isDay, isPaise, mayReview, mostRepayable, splitPayment } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountField, Button, Caption, Card, DateField, FormProblems, Grid, Row } from "../../components";
import { removeAfterAsking } from "../../features/books/removeAfterAsking";
import { useOverdrawn } from "../../features/books/useOverdrawn";
import { shortAmount } from "../../features/books/words";
import {
  accountsOfLoan,
  approveLoan,
  rejectLoan,
  usePayoutForm,
  useRepaymentForm,
} from "../../features/loans/useLoanForms";
import { useUser } from "../../features/session";
import { ModeField, OverdrawnNotice } from "../books/MoneyParts";

export function Decision({ facts, loan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayDecide = mayReview({ actor: useUser(), authorId: loan.created_by, cbo: facts.cbo });
  const edit = () => navigation.navigate("LoanForm", { cboId: facts.cbo.id, loanId: loan.id });
  const withdraw = async () => (await removeAfterAsking("loans", loan.id)) && navigation.goBack();
  return (
    <Card>
      {mayDecide ? (
        <Row wrap>
          <Button grow variant="danger" label={t("loans.reject")} onPress={() => rejectLoan(loan)} />
          <Button grow label={t("loans.approve")} onPress={() => approveLoan(loan)} />
        </Row>
      ) : (
        <Caption>{t("loans.waiting")}</Caption>
      )}
      <Row wrap>
        <Button compact variant="ghost" icon="pencil-outline" label={t("common.edit")} onPress={edit} />
        <Button compact variant="ghost" icon="delete-outline" label={t("loans.withdraw")} onPress={withdraw} />
      </Row>
    </Card>
  );
}

export function Payout({ facts, loan, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = usePayoutForm(loan, onSaved);
  const overdrawn = useOverdrawn(facts, form);
  const recordReceipt = () =>
    navigation.navigate("Voucher", { cboId: facts.cbo.id, kind: "grant", date: form.getValues("disbursed_on") });
  return (
    <Card title={t("loans.payout")}>
      <Grid minWidth={200}>
        <DateField form={form} name="disbursed_on" />
        <ModeField form={form} />
      </Grid>
      <OverdrawnNotice overdrawn={overdrawn} onRecord={recordReceipt} />
      <FormProblems form={form} />
      <Button label={t(overdrawn.length > 0 ? "loans.payOutAnyway" : "loans.payOut")} onPress={form.submit} />
    </Card>
  );
}

export function Repayment({ facts, loan, showDues, onSaved }) {
  const { t } = useTranslation();
  const form = useRepaymentForm(facts, loan, onSaved);
  const [day, amount] = useWatch({ control: form.control, name: ["date", "amount"] });
  const accounts = isDay(day) ? accountsOfLoan(facts, loan, day) : [];
  const [part] = isPaise(amount) ? splitPayment(accounts, day, amount).parts : [];
  const hint =
    showDues && accounts.length > 0
      ? t("loans.payoff", { amount: shortAmount(mostRepayable(accounts, day)) })
      : undefined;
  return (
    <Card title={t("tables.repayments")}>
      <Grid minWidth={200}>
        <DateField form={form} name="date" />
        <AmountField form={form} name="amount" hint={hint} />
        <ModeField form={form} />
      </Grid>
      {part && (
        <Caption>
          {t("loans.split", { interest: formatAmount(part.interest), principal: formatAmount(part.principal) })}
        </Caption>
      )}
      <FormProblems form={form} />
      <Button label={t("loans.repay")} onPress={form.submit} />
    </Card>
  );
}

import { formatAmount, MONEY_MODES } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Body, Button, Caption, Card, ChoiceField, IconButton, Row, Section, StatusChip } from "../../components";
import { joined, partyName } from "../../features/books/words";
import { optionsOf } from "../../i18n";
import { VoucherFields } from "../books/MoneyParts";

export function MeetingLoans({ form, facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [cboId, meetingId] = form.getValues(["cbo_id", "id"]);
  const given = facts.loans.filter((loan) => loan.borrower_id !== cboId);
  const others = given.filter((loan) => loan.status === "applied" || loan.payout_meeting_id === meetingId);
  const wordsFor = (loan) => joined(partyName(facts, loan.borrower_id), formatAmount(loan.amount));
  const options = [{ value: null, label: t("meetings.notToday") }, ...optionsOf(MONEY_MODES)];

  function request() {
    // The request names this meeting, so the draft must keep the meeting's id even if nothing else is typed.
    form.setValue("has_requests", true);
    navigation.navigate("LoanForm", { cboId, meetingId });
  }

  return (
    <Card title={t("meetings.loans")}>
      {given
        .filter((loan) => loan.status === "approved")
        .map((loan) => (
          <ChoiceField
            key={loan.id}
            form={form}
            name={`payouts.${loan.id}`}
            label={t("meetings.payOut", { loan: wordsFor(loan) })}
            options={options}
          />
        ))}
      {others.map((loan) => (
        <Row key={loan.id} between wrap>
          <Body>{wordsFor(loan)}</Body>
          <StatusChip status={loan.status} />
        </Row>
      ))}
      <Caption>{t("meetings.loansHint")}</Caption>
      <Button variant="secondary" icon="plus" label={t("meetings.requestLoan")} onPress={request} />
    </Card>
  );
}

export function MeetingVouchers({ form, vouchers, onAdd }) {
  const { t } = useTranslation();
  return (
    <Section title={t("fields.meetings.vouchers")}>
      {vouchers.fields.length === 0 && <Caption>{t("meetings.vouchersHint")}</Caption>}
      {vouchers.fields.map(({ id }, index) => {
        const title = t("meetings.voucherNumber", { number: index + 1 });
        const remove = (
          <IconButton
            icon="delete-outline"
            label={`${t("common.delete")}: ${title}`}
            onPress={() => vouchers.remove(index)}
          />
        );
        return (
          <Card key={id} title={title} action={remove} role="group" aria-label={title}>
            <VoucherFields form={form} prefix={`vouchers.${index}.`} />
          </Card>
        );
      })}
      <Button variant="secondary" icon="plus" label={t("meetings.addVoucher")} onPress={() => onAdd("expense")} />
    </Section>
  );
}

import { formatAmount, isPaise, splitPayment, sumBy } from "@cooperative-erp/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AmountField, Body, Caption, CheckField, IconButton, Row, Stack, TextField, useIsWide } from "../../components";
import { shortAmount } from "../../features/books/words";
import { colors, spacing } from "../../theme";
import { ModeField } from "../books/MoneyParts";

function Cell({ form, path, column, name, due, arrears, onNext }) {
  const { t } = useTranslation();
  const title = t(`meetings.cells.${column}`);
  return (
    <Stack grow gap="xxs">
      <Caption aria-hidden>{title}</Caption>
      <AmountField
        hideLabel
        form={form}
        name={`${path}.${column}`}
        label={`${title}: ${name}`}
        {...(onNext && { enterKeyHint: "next", submitBehavior: "submit", blurOnSubmit: false })}
        onSubmitEditing={() => onNext?.(`${path}.${column}`)}
      />
      {due > 0 && <Caption>{t("meetings.due", { amount: shortAmount(due) })}</Caption>}
      {arrears > 0 && <Caption tone="warning">{t("meetings.arrears", { amount: shortAmount(arrears) })}</Caption>}
    </Stack>
  );
}

function Split({ accounts, day, amount }) {
  const { t } = useTranslation();
  const { parts } = splitPayment(accounts, day, amount);
  const [interest, principal] = ["interest", "principal"].map((name) =>
    formatAmount(sumBy(parts, (part) => part[name])),
  );
  return <Caption numeric>{t("loans.split", { interest, principal })}</Caption>;
}

/** It watches its own line only, so typing in one row draws no other. */
export function PartyRow({
  form,
  line,
  name,
  day,
  savingsDue,
  showDues,
  focus,
  isFirst,
  goToNext,
  onAbsent,
  hasRepresentatives,
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const path = `entries.${line.party.id}`;
  const cells = useWatch({ control: form.control, name: path }) ?? {};
  const [isOpened, setOpened] = useState(/\.(fine|withdrawal|mode)$/.test(focus ?? "") && focus.startsWith(path));
  const hasExtras = Boolean(cells.fine || cells.withdrawal || cells.mode === "bank");
  const hasLoan = line.accounts.length > 0;
  const cell = { form, path, name };
  const dues = (due, arrears) => showDues && { due, arrears };
  const Line = isWide ? Row : Stack;

  return (
    <Stack gap="sm" style={[styles.row, !isFirst && styles.ruled]} testID="meeting-line">
      <Line gap={isWide ? "lg" : "none"}>
        <Row grow={isWide} gap="none">
          <Stack grow>
            <CheckField
              form={form}
              name={`${path}.present`}
              label={`${t("meetings.present")}: ${name}`}
              onChange={(isPresent) => !isPresent && onAbsent()}
            >
              <Body bold>{name}</Body>
            </CheckField>
          </Stack>
          {!hasExtras && (
            <IconButton
              icon={isOpened ? "chevron-up" : "dots-horizontal"}
              label={t("meetings.more", { name })}
              aria-expanded={isOpened}
              onPress={() => setOpened(!isOpened)}
            />
          )}
        </Row>
        <Row top grow={isWide}>
          <Cell {...cell} column="savings" onNext={goToNext} {...dues(savingsDue, line.savings_arrears)} />
          {hasLoan || cells.repayment ? (
            <Cell
              {...cell}
              column="repayment"
              onNext={goToNext}
              {...dues(line.repayment_due, line.repayment_arrears)}
            />
          ) : (
            <Stack grow />
          )}
        </Row>
      </Line>
      {hasLoan && isPaise(cells.repayment) && cells.repayment > 0 && (
        <Split accounts={line.accounts} day={day} amount={cells.repayment} />
      )}
      {hasRepresentatives && (
        <TextField form={form} name={`${path}.representative`} label={t("meetings.representative", { name })} />
      )}
      {(isOpened || hasExtras) && (
        <Stack gap="sm" onFocus={() => setOpened(true)}>
          <Row top>
            <Cell {...cell} column="fine" />
            <Cell {...cell} column="withdrawal" />
          </Row>
          <ModeField form={form} name={`${path}.mode`} value={cells.mode ?? form.getValues("mode") ?? "cash"} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
});

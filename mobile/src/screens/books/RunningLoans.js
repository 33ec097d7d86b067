import { formatAmount, newId } from "@cooperative-erp/domain";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AmountField,
  Button,
  Caption,
  Card,
  DateField,
  Grid,
  IconButton,
  NumberField,
  Section,
  SelectField,
} from "../../components";
import { isOfCutOff } from "../../features/books/useCutOffForm";
import { partyName } from "../../features/books/words";
import { borrowerOptions } from "../../features/loans/borrowers";
import { formatDay } from "../../i18n";

function RunningLoan({ form, facts, index, isSaved, onRemove }) {
  const { t } = useTranslation();
  const field = (name, label) => ({ form, name: `loans.${index}.${name}`, label: t(label) });
  const title = t("cutOff.loanNumber", { number: index + 1 });
  const remove = <IconButton icon="delete-outline" label={`${t("common.delete")}: ${title}`} onPress={onRemove} />;
  return (
    <Card title={title} action={remove} role="group" aria-label={title}>
      <SelectField
        {...field("borrower_id", "fields.loans.borrower_id")}
        options={borrowerOptions(facts)}
        disabled={isSaved}
      />
      <Grid minWidth={200}>
        <AmountField {...field("amount", "loans.outstanding")} />
        <NumberField {...field("rate_pct", "fields.loans.rate_pct")} />
        <AmountField {...field("running.instalment", "fields.loans.instalment")} />
        <AmountField {...field("running.unpaid_interest", "fields.loans.unpaid_interest")} />
        <DateField {...field("running.oldest_due", "fields.loans.oldest_due")} />
      </Grid>
    </Card>
  );
}

export function RunningLoans({ form, facts }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "loans", keyName: "key" });
  const ofOtherTier = facts.loans.filter((loan) => loan.running && !isOfCutOff(facts, loan));
  const add = () =>
    append({ id: newId(), borrower_id: null, amount: null, rate_pct: null, running: {} }, { shouldFocus: false });
  return (
    <Section title={t("cutOff.runningLoans")}>
      <Caption>{t(facts.parent ? "cutOff.runningLoansHint" : "cutOff.noFederationHint")}</Caption>
      {ofOtherTier.map(({ id, borrower_id, amount, disbursed_on }) => (
        <Caption key={id} bold>
          {t("cutOff.enteredElsewhere", {
            name: partyName(facts, borrower_id),
            amount: formatAmount(amount),
            date: formatDay(disbursed_on),
          })}
        </Caption>
      ))}
      {fields.map(({ key, version }, index) => (
        <RunningLoan
          key={key}
          form={form}
          facts={facts}
          index={index}
          isSaved={version !== undefined}
          onRemove={() => remove(index)}
        />
      ))}
      <Button variant="secondary" icon="plus" label={t("cutOff.addLoan")} onPress={add} />
    </Section>
  );
}

import { formatAmount, MONEY_MODES, VOUCHER_KINDS } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountField, Button, ChoiceField, Grid, Notice, SelectField, TextField } from "../../components";
import { accountText, kindText } from "../../features/books/words";
import { optionsOf } from "../../i18n";

export function ModeField({ name = "mode", ...props }) {
  const { t } = useTranslation();
  return <ChoiceField name={name} label={t("fields.vouchers.mode")} options={optionsOf(MONEY_MODES)} {...props} />;
}

/** A voucher's fields, under `prefix` in the form. */
export function VoucherFields({ form, prefix = "" }) {
  const { t } = useTranslation();
  const accounts = VOUCHER_KINDS[useWatch({ control: form.control, name: `${prefix}kind` })];
  const field = (name) => ({ form, name: prefix + name, label: t(`fields.vouchers.${name}`) });
  const options = Object.keys(VOUCHER_KINDS).map((value) => ({ value, label: kindText(value) }));
  return (
    <Grid minWidth={220}>
      <SelectField {...field("kind")} options={options} />
      <AmountField {...field("amount")} />
      {!(accounts?.debit && accounts.credit) && <ModeField {...field("mode")} />}
      <TextField {...field("note")} />
    </Grid>
  );
}

/** Says which of cash and bank would go below zero, and offers to record what is missing. */
export function OverdrawnNotice({ overdrawn, onRecord }) {
  const { t } = useTranslation();
  if (overdrawn.length === 0) return null;
  const lines = overdrawn.map(({ account, balance }) =>
    t("books.overdrawn", { account: accountText(account), amount: formatAmount(balance) }),
  );
  return (
    <Notice tone="warning" title={lines.join(" ")} message={t("books.overdrawnHint")}>
      <Button compact variant="secondary" icon="plus" label={t("books.recordReceipt")} onPress={onRecord} />
    </Notice>
  );
}

/** Money that was taken beyond what any loan owed. */
export function UnallocatedNotice({ balances }) {
  const { t } = useTranslation();
  if (balances.unallocated_receipts <= 0) return null;
  const title = t("books.unallocated", { amount: formatAmount(balances.unallocated_receipts) });
  return <Notice tone="warning" title={title} message={t("books.unallocatedHint")} />;
}

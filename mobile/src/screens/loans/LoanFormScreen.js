import { buildSchedule, formatAmount, loadBookFacts, sortBy } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AmountField,
  Button,
  Card,
  CountCard,
  FormProblems,
  Grid,
  Notice,
  NumberField,
  Screen,
  SelectField,
  TextField,
} from "../../components";
import { shortAmount } from "../../features/books/words";
import { borrowerOptions } from "../../features/loans/borrowers";
import { useApplicationForm, useTypedTerms } from "../../features/loans/useLoanForms";
import { useLiveQuery } from "../../features/records";
import { BooksGate } from "../books/BooksGate";
import { Schedule } from "./LoanParts";

function Preview({ form }) {
  const { t } = useTranslation();
  const terms = useTypedTerms(form);
  if (!terms) return null;
  return (
    <>
      <CountCard label={t("fields.loans.instalment")} count={formatAmount(buildSchedule(terms).instalment)} />
      <Schedule loan={terms} />
    </>
  );
}

function LoanForm({ facts, products, navigation, params: { cboId, loanId, meetingId } }) {
  const { t } = useTranslation();
  const loan = facts.loans.find(({ id }) => id === loanId);
  const onSaved = (id) =>
    meetingId || loanId ? navigation.goBack() : navigation.replace("Loan", { cboId, loanId: id });
  const form = useApplicationForm({ facts, products, loan, meetingId, onSaved });
  const productOf = (id) => products.find((product) => product.id === id);
  const product = productOf(useWatch({ control: form.control, name: "product_id" }));
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("loans.apply")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow subtitle={facts.cbo.name} footer={footer}>
      {products.length === 0 && <Notice tone="warning" message={t("loans.noProducts")} />}
      <Card>
        <SelectField form={form} name="borrower_id" options={borrowerOptions(facts)} disabled={Boolean(loan)} />
        <SelectField
          form={form}
          name="product_id"
          options={products.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(id) => form.setValue("rate_pct", productOf(id)?.rate_pct ?? null)}
          hint={
            product && t("loans.limits", { amount: shortAmount(product.max_amount), months: product.max_term_months })
          }
        />
        <Grid minWidth={180}>
          <AmountField form={form} name="amount" />
          <NumberField form={form} name="rate_pct" />
          <NumberField form={form} name="term_months" inputMode="numeric" />
        </Grid>
        <TextField form={form} name="purpose" />
      </Card>
      <Preview form={form} />
    </Screen>
  );
}

export function LoanFormScreen({ navigation, route: { params } }) {
  const query = useLiveQuery(
    async (view) => {
      const facts = await loadBookFacts(view, params.cboId);
      const onOffer = (await view.list("loan_products")).filter((product) => !product.retired);
      return facts && { facts, products: sortBy(onOffer, (product) => product.name) };
    },
    [params.cboId],
  );
  return (
    <BooksGate cboId={params.cboId} query={query}>
      {(data) => <LoanForm {...data} navigation={navigation} params={params} />}
    </BooksGate>
  );
}

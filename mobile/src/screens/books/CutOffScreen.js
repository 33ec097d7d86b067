import { formatAmount, inRegisterOrder } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AmountField,
  Button,
  Caption,
  Card,
  DateField,
  FormProblems,
  Grid,
  KeyValues,
  Notice,
  Screen,
  toast,
} from "../../components";
import { useBookFacts } from "../../features/books/useBookFacts";
import { CUT_OFF_AMOUNTS, openingPosition, useCutOffForm } from "../../features/books/useCutOffForm";
import { partyName } from "../../features/books/words";
import { BooksGate } from "./BooksGate";
import { RunningLoans } from "./RunningLoans";

function Position({ form, cbo }) {
  const { t } = useTranslation();
  const position = openingPosition(useWatch({ control: form.control }), cbo);
  const items = Object.entries(position).map(([name, amount]) => ({
    label: t(`cutOff.position.${name}`),
    value: formatAmount(amount),
  }));
  return (
    <Card tone="info" title={t("cutOff.position.title")}>
      <KeyValues items={items} />
      {position.surplus < 0 && <Caption>{t("cutOff.deficitHint")}</Caption>}
    </Card>
  );
}

function CutOffForm({ facts, navigation }) {
  const { t } = useTranslation();
  const form = useCutOffForm(facts, () => {
    toast.success(t("cutOff.saved"));
    navigation.goBack();
  });
  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("cutOff.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow subtitle={facts.cbo.name} footer={footer}>
      <Notice message={t("cutOff.hint")} />
      <Card>
        <DateField form={form} name="date" />
        <Grid minWidth={200}>
          {CUT_OFF_AMOUNTS.map((name) => (
            <AmountField key={name} form={form} name={name} />
          ))}
        </Grid>
        {facts.parent && <Caption>{t("cutOff.federationSavings", { name: facts.parent.name })}</Caption>}
      </Card>
      <Card title={t("fields.cut_offs.entries")}>
        {facts.parties.length === 0 && <Caption>{t("meetings.noParties")}</Caption>}
        <Grid minWidth={200}>
          {inRegisterOrder(facts.parties).map(({ id }) => (
            <AmountField key={id} form={form} name={`entries.${id}.savings`} label={partyName(facts, id)} />
          ))}
        </Grid>
      </Card>
      <RunningLoans form={form} facts={facts} />
      <Position form={form} cbo={facts.cbo} />
    </Screen>
  );
}

export function CutOffScreen({ navigation, route: { params } }) {
  return (
    <BooksGate cboId={params.cboId} query={useBookFacts(params.cboId)}>
      {(facts) => <CutOffForm facts={facts} navigation={navigation} />}
    </BooksGate>
  );
}

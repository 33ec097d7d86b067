import { FULL_WEIGHT, KPI_MEASURES, KPI_TEMPLATES } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  CheckField,
  FormProblems,
  Grid,
  IconButton,
  ListRow,
  NotFound,
  NumberField,
  ProgressBar,
  QueryState,
  Row,
  Screen,
  Section,
  SelectField,
  TextField,
  toast,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { kpiSetSchema, newKpi, saveKpiSet, templateKpis, typedWeight } from "../../features/hr/kpiSets";
import { useQuarter } from "../../features/hr/reviews";

function StartingPoints({ lastKpis, onChoose }) {
  const { t } = useTranslation();
  const choices = [
    ...(lastKpis.length > 0 ? [{ title: t("hr.kpi.sameAsLast"), icon: "history", kpis: lastKpis }] : []),
    ...Object.keys(KPI_TEMPLATES).map((key) => ({
      title: t(`hr.templates.${key}`),
      icon: "format-list-checks",
      kpis: templateKpis(key),
    })),
  ];
  return (
    <Section title={t("hr.kpi.startFrom")}>
      {choices.map(({ title, icon, kpis }) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          subtitle={kpis.map((kpi) => kpi.name).join(" · ")}
          onPress={() => onChoose(kpis)}
        />
      ))}
    </Section>
  );
}

function KpiCard({ form, index, onRemove }) {
  const { t } = useTranslation();
  const title = t("hr.kpi.numbered", { number: index + 1 });
  const labelled = (name) => ({ form, name: `kpis.${index}.${name}`, label: t(`fields.kpis.${name}`) });
  const measures = KPI_MEASURES.map((value) => ({ value, label: t(`hr.kpiNames.${value}`) }));
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={<IconButton icon="delete-outline" label={`${t("hr.remove")}: ${title}`} onPress={onRemove} />}
    >
      <TextField {...labelled("name")} />
      <Grid minWidth={120}>
        <NumberField {...labelled("target")} />
        <NumberField {...labelled("weight_pct")} />
      </Grid>
      <SelectField {...labelled("measure")} placeholder={t("hr.kpi.byHand")} options={measures} />
      <CheckField {...labelled("lower_is_better")} />
    </Card>
  );
}

function WeightMeter({ form }) {
  const { t } = useTranslation();
  const total = typedWeight(useWatch({ control: form.control, name: "kpis" }));
  return (
    <ProgressBar
      tone={total === FULL_WEIGHT ? "success" : "warning"}
      value={total / FULL_WEIGHT}
      label={t("hr.kpi.weights", { total })}
    />
  );
}

function KpiForm({ quarter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save =
    (issue) =>
    async ({ kpis }) => {
      await saveKpiSet(quarter, kpis, { issue });
      toast.success(t("common.saved"));
      navigation.goBack();
    };
  const form = useForm({
    schema: kpiSetSchema,
    defaultValues: { kpis: quarter.kpis },
    draftKey: `kpis/${quarter.user_id}/${quarter.quarter}`,
    onSubmit: save(true),
  });
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: "kpis", keyName: "key" });
  const footer = (fields.length > 0 || quarter.kpis.length > 0) && (
    <>
      <FormProblems form={form} />
      <WeightMeter form={form} />
      <Row wrap>
        <Button grow variant="secondary" label={t("hr.kpi.saveDraft")} onPress={form.submitWith(save(false))} />
        <Button grow label={t("hr.kpi.issue")} onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Screen narrow subtitle={`${quarter.employee.name} · ${quarter.quarter}`} footer={footer}>
      {fields.length === 0 && (
        <StartingPoints
          lastKpis={quarter.lastKpis}
          onChoose={(kpis) => replace(kpis.map((kpi) => newKpi(quarter, kpi)))}
        />
      )}
      {fields.map(({ key }, index) => (
        <KpiCard key={key} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Button variant="secondary" icon="plus" label={t("hr.kpi.add")} onPress={() => append(newKpi(quarter))} />
    </Screen>
  );
}

export const KpiFormScreen = ({ route: { params } }) => (
  <QueryState query={useQuarter(params.userId, params.quarter)}>
    {(quarter) => (quarter.employee ? <KpiForm quarter={quarter} /> : <NotFound />)}
  </QueryState>
);

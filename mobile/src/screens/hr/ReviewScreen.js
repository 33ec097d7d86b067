import { definitionOf } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import {
  Body,
  Button,
  Caption,
  Card,
  FormProblems,
  NotFound,
  Notice,
  NumberField,
  QueryState,
  Row,
  Screen,
  TextField,
  toast,
} from "../../components";
import { useForm } from "../../features/forms/useForm";
import { saveReview, useMeasures, useQuarter } from "../../features/hr/reviews";
import { useUser } from "../../features/session";
import { errorText } from "../../i18n";
import { RecordsButton, targetText } from "./KpiLine";

const byId = (kpis, valueOf) => Object.fromEntries(kpis.map((kpi) => [kpi.id, valueOf(kpi)]));

function Suggestion({ kpi, value, onUse }) {
  const { t } = useTranslation();
  if (value === null) return <Caption>{t("hr.review.nothingToMeasure")}</Caption>;
  return (
    <Row wrap>
      <Button compact variant="secondary" icon="auto-fix" label={t("hr.review.use", { value })} onPress={onUse} />
      <RecordsButton kpi={kpi} />
    </Row>
  );
}

function ReviewForm({ quarter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  // Saving over the rows as they were opened makes another reviewer's edit a conflict, not a loss.
  const [opened] = useState(quarter);
  const { kpis, appraisal, user_id } = opened;
  const measures = useMeasures(user_id, quarter.quarter);
  const save = (reviewer) => async (values) => {
    await saveReview(opened, values, reviewer);
    toast.success(t("common.saved"));
    navigation.goBack();
  };
  const form = useForm({
    schema: object({ actuals: object(byId(kpis, () => definitionOf("kpis").schema.fields.actual)) }),
    defaultValues: { actuals: byId(kpis, (kpi) => kpi.actual), comment: appraisal.comment },
    draftKey: `review/${appraisal.id}`,
    onSubmit: save(user),
  });
  const footer = (
    <>
      <FormProblems form={form} />
      <Row wrap>
        <Button grow variant="secondary" label={t("common.save")} onPress={form.submitWith(save())} />
        <Button grow label={t("hr.review.finish")} onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Screen narrow subtitle={`${quarter.employee.name} · ${quarter.quarter}`} footer={footer}>
      {measures.error && !measures.data && (
        <Notice tone="warning" title={t("hr.review.noSuggestions")} message={errorText(measures.error)} />
      )}
      {kpis.map((kpi) => {
        const name = `actuals.${kpi.id}`;
        const measure = measures.data?.[kpi.measure];
        return (
          <Card key={kpi.id} role="group" aria-label={kpi.name} title={kpi.name} gap="sm">
            <Caption>{targetText(kpi)}</Caption>
            <NumberField form={form} name={name} label={t("fields.kpis.actual")} />
            {measure && (
              <Suggestion
                kpi={kpi}
                value={measure.value}
                onUse={() => {
                  form.setValue(name, measure.value, { shouldDirty: true });
                  form.clearErrors(name);
                }}
              />
            )}
          </Card>
        );
      })}
      <Card title={t("fields.appraisal_responses.comment")} gap="xs">
        <Body>{quarter.response?.comment ?? t("hr.review.noComment")}</Body>
      </Card>
      <TextField form={form} name="comment" multiline label={t("fields.appraisals.comment")} />
    </Screen>
  );
}

export const ReviewScreen = ({ route: { params } }) => (
  <QueryState query={useQuarter(params.userId, params.quarter)}>
    {(quarter) => (quarter.appraisal ? <ReviewForm quarter={quarter} /> : <NotFound />)}
  </QueryState>
);

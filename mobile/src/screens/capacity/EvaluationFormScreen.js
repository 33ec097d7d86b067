import { mayChangeEvaluation, questionnaireOf, totalOfAnswers } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Button,
  Caption,
  DateField,
  FormProblems,
  NotFound,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
  Section,
  TextField,
  toast,
} from "../../components";
import { blankEvaluation, saveEvaluation, useSubject } from "../../features/capacity/evaluations";
import { gapText } from "../../features/capacity/words";
import { useForm } from "../../features/forms/useForm";
import { CboGate, removeRecord } from "../../features/records";
import { useUser } from "../../features/session";
import { AnswerField } from "./AnswerScale";

function Tally({ form, items }) {
  const { t } = useTranslation();
  const answers = useWatch({ control: form.control, name: "answers" });
  const given = items.map((item) => answers?.[item]).filter((answer) => answer != null);
  const missing = items.flatMap((item, index) => (answers?.[item] == null ? [index + 1] : []));
  const label = t("capacity.tally", { given: given.length, items: items.length, total: totalOfAnswers(given) });
  return (
    <>
      {form.formState.errors.answers && missing.length > 0 && (
        <Notice tone="danger" message={t("capacity.unanswered", { numbers: missing.join(", ") })} />
      )}
      <ProgressBar label={label} value={given.length / items.length} />
    </>
  );
}

function Questions({ kind, subject, evaluation, isFirst }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabled = !mayChangeEvaluation({ actor: useUser(), before: evaluation });
  const form = useForm({
    table: "evaluations",
    defaultValues: evaluation ?? blankEvaluation(kind, subject),
    draftKey: `evaluation/${evaluation?.id ?? subject.id}`,
    async onSubmit(values) {
      await saveEvaluation(values);
      toast.success(t("common.saved"));
      navigation.goBack();
    },
  });
  const { domains, items } = questionnaireOf(form.getValues());

  async function remove() {
    const question = { title: t("capacity.deleteEvaluation"), message: t("capacity.deleteEvaluationHelp") };
    if (!(await askToConfirm({ ...question, confirmLabel: t("common.delete"), danger: true }))) return;
    await removeRecord("evaluations", evaluation.id);
    navigation.goBack();
  }
  const footer = (
    <>
      <FormProblems form={form} />
      <Tally form={form} items={items} />
      <Button label={t("common.save")} onPress={form.submit} disabledReason={disabled && t("capacity.notYours")} />
    </>
  );

  return (
    <Screen narrow subtitle={subject.name} footer={footer}>
      <Notice title={isFirst && t("capacity.willBeBaseline")} message={t(`capacity.howToAsk.${kind}`)} />
      <DateField form={form} name="date" disabled={disabled} />
      <Caption>{t("capacity.scale")}</Caption>
      {domains.map(({ domain, items: own }) => (
        <Section key={domain} title={gapText(domain)}>
          {own.map((item) => (
            <AnswerField
              key={item}
              form={form}
              name={`answers.${item}`}
              label={`${items.indexOf(item) + 1}. ${t(`capacity.questions.${item}`)}`}
              disabled={disabled}
            />
          ))}
        </Section>
      ))}
      <TextField form={form} name="note" multiline disabled={disabled} />
      {evaluation && !disabled && (
        <Button variant="danger" icon="delete-outline" label={t("common.delete")} onPress={remove} />
      )}
    </Screen>
  );
}

export function EvaluationFormScreen({ route: { params } }) {
  const query = useSubject(params);
  return (
    <CboGate cboId={params.cboId}>
      <QueryState query={query}>
        {({ kind, subject, stored }) => {
          const evaluation = stored.find((row) => row.id === params.evaluationId && questionnaireOf(row));
          if (!subject || (params.evaluationId && !evaluation)) return <NotFound />;
          return <Questions kind={kind} subject={subject} evaluation={evaluation} isFirst={stored.length === 0} />;
        }}
      </QueryState>
    </CboGate>
  );
}

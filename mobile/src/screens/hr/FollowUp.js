import { daysAfter, field } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import {
  Button,
  Caption,
  ChoiceField,
  DateField,
  Dialog,
  FormProblems,
  ListRow,
  Section,
  SelectField,
  StatusChip,
  toast,
} from "../../components";
import { moduleOptions } from "../../features/capacity/words";
import { useForm } from "../../features/forms/useForm";
import { assignExercise, assignModuleToStudy, useLearningChoices, useLearningTasks } from "../../features/hr/followUp";
import { today } from "../../features/records";
import { exerciseTitle } from "../../features/training/words";
import { formatDay } from "../../i18n";

const USUAL_DAYS = 14;

const schema = object({ choice: field.required(field.id()), due: field.required(field.day()) });

export function FollowUpDialog({ kpi, onClose }) {
  const { t } = useTranslation();
  const { exercises = [], catalogue = [] } = useLearningChoices().data ?? {};
  const form = useForm({
    schema,
    defaultValues: { kind: "exercise", due: daysAfter(today(), USUAL_DAYS) },
    async onSubmit({ kind, choice, due }) {
      if (kind === "exercise") await assignExercise(kpi.user_id, choice, due);
      else
        await assignModuleToStudy(
          kpi.user_id,
          catalogue.find(({ id }) => id === choice),
          due,
        );
      toast.success(t("hr.followUp.assigned"));
      onClose();
    },
  });
  const kind = form.watch("kind");
  const kinds = ["exercise", "module"].map((value) => ({ value, label: t(`hr.followUp.${value}`) }));
  const choices =
    kind === "module"
      ? moduleOptions(catalogue)
      : exercises
          .filter(({ retired }) => !retired)
          .map((exercise) => ({ value: exercise.id, label: exerciseTitle(exercise) }));
  return (
    <Dialog
      title={t("hr.followUp.assign")}
      onClose={onClose}
      actions={<Button label={t("hr.followUp.confirm")} onPress={form.submit} />}
    >
      <Caption>{t("hr.followUp.because", { name: kpi.name })}</Caption>
      <ChoiceField
        form={form}
        name="kind"
        label={t("hr.followUp.kind")}
        options={kinds}
        onChange={() => form.setValue("choice", null)}
      />
      <SelectField form={form} name="choice" label={t("hr.followUp.which")} options={choices} />
      <DateField form={form} name="due" label={t("hr.followUp.due")} />
      <FormProblems form={form} />
    </Dialog>
  );
}

export function LearningTasks({ userId }) {
  const { t } = useTranslation();
  const tasks = useLearningTasks(userId).data ?? [];
  if (tasks.length === 0) return null;
  return (
    <Section title={t("hr.followUp.open")}>
      {tasks.map(({ id, title, due, status }) => (
        <ListRow
          key={id}
          icon="school-outline"
          title={title}
          subtitle={due && formatDay(due)}
          trailing={<StatusChip status={status} />}
        />
      ))}
    </Section>
  );
}

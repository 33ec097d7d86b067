import { daysAfter, field } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Body, Button, DateField, Dialog, FormProblems, SelectField, toast } from "../../components";
import { giveGapTasks, useCollectors } from "../../features/documents/useChecklist";
import { kindName, ownerName } from "../../features/documents/words";
import { useForm } from "../../features/forms/useForm";
import { today } from "../../features/records";

const SCHEMA = object({ assignee_id: field.required(field.id()), due: field.day() });

function GapTaskForm({ cbo, line, collectors, onClose }) {
  const { t } = useTranslation();
  const collectorOf = (id) => collectors.find(({ user }) => user.id === id);
  const form = useForm({
    schema: SCHEMA,
    defaultValues: { assignee_id: collectors.find(({ reaches }) => reaches)?.user.id, due: daysAfter(today(), 7) },
    async onSubmit({ assignee_id, due }) {
      await giveGapTasks(cbo, line, collectorOf(assignee_id), due);
      toast.success(t("documents.checklist.taskGiven", { name: collectorOf(assignee_id).user.name }));
      onClose();
    },
  });
  const chosen = collectorOf(useWatch({ control: form.control, name: "assignee_id" }));
  const kinds = line.papers.filter((paper) => paper.gap && !paper.assignee).map((paper) => kindName(paper.kind));

  return (
    <Dialog
      title={t("documents.checklist.giveTask")}
      onClose={onClose}
      actions={<Button label={t("documents.checklist.give")} onPress={form.submit} />}
    >
      <Body>{`${ownerName(line.owner_type, line.owner)}: ${kinds.join(", ")}`}</Body>
      <SelectField
        form={form}
        name="assignee_id"
        label={t("documents.checklist.assignee")}
        hint={chosen && !chosen.reaches ? t("documents.checklist.alsoAssigned") : undefined}
        options={collectors.map(({ user }) => ({ value: user.id, label: user.name }))}
      />
      <DateField form={form} name="due" label={t("documents.checklist.due")} />
      <FormProblems form={form} />
    </Dialog>
  );
}

export function GapTaskDialog(props) {
  const { data: collectors } = useCollectors(props.cbo.id);
  return collectors ? <GapTaskForm {...props} collectors={collectors} /> : null;
}

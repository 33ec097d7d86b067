import { courseOf, MODES, newId } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Button,
  Card,
  ChecklistField,
  DateField,
  FormProblems,
  Grid,
  NumberField,
  QueryState,
  Screen,
  TextField,
  toast,
} from "../../components";
import { useBatchChoices } from "../../features/classroom/queries";
import { useForm } from "../../features/forms/useForm";
import { removeRecord, saveRecord } from "../../features/records";
import { exerciseTitle } from "../../features/training/words";

function BatchForm({ batch, exercises, navigation }) {
  const { t } = useTranslation();
  const { exercise_ids, modes, pass_mark } = courseOf(batch);
  const form = useForm({
    table: "batches",
    defaultValues: { id: newId(), ...batch, exercise_ids, modes, pass_mark },
    draftKey: `batch/${batch?.id ?? "new"}`,
    async onSubmit(values) {
      await saveRecord("batches", values);
      toast.success(t("common.saved"));
      navigation.popTo("Batch", { batchId: values.id });
    },
  });

  async function remove() {
    const question = {
      title: t("classroom.form.deleteQuestion", { name: batch.name }),
      confirmLabel: t("common.delete"),
    };
    if (!(await askToConfirm({ ...question, danger: true }))) return;
    await removeRecord("batches", batch.id);
    navigation.popTo("Batches");
  }

  const footer = (
    <>
      <FormProblems form={form} />
      <Button label={t("classroom.form.save")} onPress={form.submit} />
    </>
  );
  return (
    <Screen narrow title={batch?.name} footer={footer}>
      <Card>
        <TextField form={form} name="name" placeholder={t("classroom.form.nameExample")} />
        <Grid minWidth={200}>
          <NumberField form={form} name="pass_mark" hint={t("classroom.form.passMarkHint")} />
          <DateField form={form} name="due" hint={t("classroom.form.dueHint")} />
        </Grid>
      </Card>
      <Card>
        <ChecklistField
          form={form}
          name="modes"
          hint={t("classroom.form.modesHint")}
          options={MODES.map((value) => ({
            value,
            label: t(`classroom.modes.${value}`),
            note: t(`classroom.modeNotes.${value}`),
          }))}
        />
      </Card>
      <Card>
        <ChecklistField
          withAll
          form={form}
          name="exercise_ids"
          options={exercises.map((exercise) => ({ value: exercise.id, label: exerciseTitle(exercise) }))}
        />
      </Card>
      {batch ? (
        <Button variant="danger" icon="delete-outline" label={t("classroom.form.delete")} onPress={remove} />
      ) : null}
    </Screen>
  );
}

export function BatchFormScreen({ route, navigation }) {
  const query = useBatchChoices(route.params?.batchId);
  return <QueryState query={query}>{(choices) => <BatchForm {...choices} navigation={navigation} />}</QueryState>;
}

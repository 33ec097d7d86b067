import { field, MAX_TRAINEE_NAME_LENGTH } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button, Dialog, FormProblems, PhoneField, TextField, toast } from "../../components";
import { addOneTrainee } from "../../features/classroom/roster";
import { useForm } from "../../features/forms/useForm";

const schema = object({
  name: field.required(field.text(MAX_TRAINEE_NAME_LENGTH)),
  phone: field.required(field.phone()),
});

export function AddTraineeDialog({ batchId, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    draftKey: `trainee/${batchId}`,
    async onSubmit(trainee) {
      await addOneTrainee(batchId, trainee);
      toast.success(t("classroom.roster.added", { count: 1 }));
      onClose();
    },
  });
  return (
    <Dialog
      title={t("classroom.roster.addOne")}
      onClose={onClose}
      actions={<Button label={t("common.add")} onPress={form.submit} />}
    >
      <TextField autoFocus form={form} name="name" label={t("classroom.columns.name")} autoCapitalize="words" />
      <PhoneField
        form={form}
        name="phone"
        label={t("classroom.columns.phone")}
        hint={t("classroom.roster.knownPhoneHint")}
      />
      <FormProblems form={form} />
    </Dialog>
  );
}

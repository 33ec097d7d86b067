import { useTranslation } from "react-i18next";
import { Button, Dialog, FormProblems, toast } from "../../components";
import { useForm } from "../../features/forms/useForm";

/** A form that closes once `save(values)` succeeds. Takes `useForm`'s options; `children(form)` gives the fields. */
export function FormDialog({ title, save, onClose, children, ...options }) {
  const { t } = useTranslation();
  const form = useForm({
    ...options,
    async onSubmit(values) {
      await save(values);
      toast.success(t("common.saved"));
      onClose();
    },
  });
  return (
    <Dialog title={title} onClose={onClose} actions={<Button label={t("common.save")} onPress={form.submit} />}>
      {children(form)}
      <FormProblems form={form} />
    </Dialog>
  );
}

import { field } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button, FormProblems, PhoneField, Stack } from "../../components";
import { useForm } from "../../features/forms/useForm";
import { requestCode } from "../../features/session";

const schema = object({ phone: field.required(field.phone()) });

export function PhoneStep({ phone, onDone }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    defaultValues: { phone },
    async onSubmit(values) {
      await requestCode(values.phone);
      onDone(values);
    },
  });
  return (
    <>
      <PhoneField
        form={form}
        name="phone"
        label={t("signIn.phone")}
        prefix="+91"
        autoComplete="tel-national"
        onSubmitEditing={form.submit}
      />
      <FormProblems form={form} title={t("signIn.noCode")} />
      <Stack gap="xs">
        <Button label={t("signIn.getCode")} onPress={form.submit} />
        <Button
          variant="ghost"
          label={t("signIn.haveSlip")}
          onPress={form.submitWith((values) => onDone({ ...values, hasSlip: true }))}
        />
      </Stack>
    </>
  );
}

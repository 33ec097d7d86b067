import { useTranslation } from "react-i18next";
import { Body, Button, FormProblems, Row, TextField, toast } from "../../components";
import { signInWithCode } from "../../features/account/signInWithCode";
import { useForm } from "../../features/forms/useForm";
import { requestCode } from "../../features/session";

export function CodeStep({ phone, hasSlip, onBack }) {
  const { t } = useTranslation();
  const form = useForm({ onSubmit: ({ code }) => signInWithCode(phone, code) });

  async function askAgain() {
    await requestCode(phone);
    toast.info(t("signIn.askedAgain"));
  }

  return (
    <>
      <Body>{t(hasSlip ? "signIn.fromSlip" : "signIn.fromTrainer", { phone })}</Body>
      <TextField
        autoFocus
        form={form}
        name="code"
        label={t("signIn.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <FormProblems form={form} title={t("signIn.failed")} />
      <Button label={t("signIn.submit")} onPress={form.submit} />
      <Row between wrap gap="none">
        <Button compact variant="ghost" label={t("signIn.changePhone")} onPress={onBack} />
        <Button compact variant="ghost" label={t("signIn.askAgain")} onPress={askAgain} />
      </Row>
    </>
  );
}

import { useTranslation } from "react-i18next";
import { Button, FormProblems, Stack, TextField } from "../../components";
import { useForm } from "../../features/forms/useForm";
import { setServerUrl } from "../../features/session";

export function ServerStep({ serverUrl, onDone }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { serverUrl },
    async onSubmit(values) {
      await setServerUrl(values.serverUrl ?? "");
      onDone();
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="serverUrl"
        label={t("signIn.server")}
        hint={t("signIn.serverHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <FormProblems form={form} />
      <Stack gap="xs">
        <Button label={t("signIn.useServer")} onPress={form.submit} />
        {serverUrl ? <Button variant="ghost" label={t("common.cancel")} onPress={onDone} /> : null}
      </Stack>
    </>
  );
}

export function ServerAddress({ serverUrl, onChange }) {
  const { t } = useTranslation();
  const label = t("signIn.changeServer", { address: serverUrl.replace(/^https?:\/\//, "") });
  return <Button compact variant="ghost" icon="server-network" label={label} onPress={onChange} />;
}

import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Avatar,
  Button,
  Caption,
  Card,
  KeyValues,
  LanguageSwitch,
  Row,
  Screen,
  Stack,
  Title,
} from "../../components";
import { signOut, useSession, useUser } from "../../features/session";
import { valueText } from "../../i18n";

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const serverUrl = useSession((session) => session.serverUrl);

  async function leave() {
    const message = t("account.needsCode");
    if (!(await askToConfirm({ title: t("account.signOutQuestion"), message, confirmLabel: t("account.signOut") })))
      return;
    navigation.popToTop();
    await signOut();
  }

  return (
    <Screen narrow>
      <Card>
        <Row gap="md">
          <Avatar name={user.name} size={56} />
          <Stack grow gap="none">
            <Title>{user.name}</Title>
            <Caption>{valueText(user.role)}</Caption>
          </Stack>
        </Row>
        <KeyValues
          items={[
            { label: t("signIn.phone"), value: user.phone },
            { label: t("signIn.server"), value: serverUrl },
          ]}
        />
      </Card>
      <Card title={t("shell.language")}>
        <LanguageSwitch />
      </Card>
      <Button variant="danger" icon="logout" label={t("account.signOut")} onPress={leave} />
    </Screen>
  );
}

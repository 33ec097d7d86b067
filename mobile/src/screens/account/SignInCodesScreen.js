import { useTranslation } from "react-i18next";
import { Avatar, Caption, Figure, List, ListRow, Notice, Screen } from "../../components";
import { useSignInCodes } from "../../features/account/useSignInCodes";
import { formatCode, formatInstant, valueText } from "../../i18n";

export function SignInCodesScreen() {
  const { t } = useTranslation();
  const renderCode = ({ name, phone, role, code, expires_at }) => (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${phone} · ${valueText(role)}`}
      trailing={<Figure tone="info">{formatCode(code)}</Figure>}
    >
      <Caption>{t("signIn.codes.until", { at: formatInstant(expires_at) })}</Caption>
    </ListRow>
  );
  return (
    <Screen scroll={false}>
      <List
        query={useSignInCodes()}
        keyOf={({ user_id }) => user_id}
        header={<Notice message={t("signIn.codes.advice")} />}
        renderItem={renderCode}
        empty={{ icon: "key-outline", title: t("signIn.codes.emptyTitle"), message: t("signIn.codes.emptyMessage") }}
      />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { askToConfirm, Button, Row } from "../../components";

/** History and Delete, at the foot of a saved record's form. */
export function RecordActions({ table, row, question, onDelete, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function remove() {
    const asked = {
      title: question,
      message: t("profiles.deleteHint"),
      confirmLabel: t("common.delete"),
      danger: true,
    };
    if (!(await askToConfirm(asked))) return;
    await onDelete(row);
    navigation.goBack();
  }
  return (
    <Row wrap>
      {children}
      <Button
        compact
        variant="secondary"
        icon="history"
        label={t("history.title")}
        onPress={() => navigation.navigate("History", { table, id: row.id })}
      />
      <Button compact variant="danger" icon="delete-outline" label={t("common.delete")} onPress={remove} />
    </Row>
  );
}

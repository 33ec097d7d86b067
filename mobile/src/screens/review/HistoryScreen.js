import { useTranslation } from "react-i18next";
import { List, ListRow, Screen } from "../../components";
import { useHistory } from "../../features/review/useHistory";
import { formatInstant } from "../../i18n";
import { ChangeKind, FieldChanges } from "./FieldChanges";

export function HistoryScreen({ route }) {
  const { t } = useTranslation();
  const { table, id } = route.params;
  const history = useHistory(table, id);
  return (
    <Screen scroll={false}>
      <List
        query={history}
        data={history.data?.entries ?? []}
        keyOf={({ version }) => String(version)}
        empty={{ icon: "history", title: t("history.none"), message: t("history.noneHint") }}
        renderItem={({ kind, by, at, fields }) => (
          <ListRow title={by ?? t("history.system")} subtitle={formatInstant(at)} trailing={<ChangeKind kind={kind} />}>
            <FieldChanges table={table} fields={fields} names={history.data.names} isNew={kind === "added"} />
          </ListRow>
        )}
      />
    </Screen>
  );
}

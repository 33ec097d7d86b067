import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Caption, Card, KeyValues, ListRow, Section } from "../../components";
import { addedAt } from "../../features/documents/library";
import { Thumbnail } from "../../features/documents/Thumbnail";
import { useAccessLog } from "../../features/documents/useDocumentDetail";
import { KIND_ICONS } from "../../features/documents/words";
import { formatInstant, valueText } from "../../i18n";

const SHOWN_ENTRIES = 30;

export function EarlierVersions({ cboId, versions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("documents.detail.versions")}>
      {versions.map((version, index) => (
        <ListRow
          key={version.id}
          leading={<Thumbnail id={version.id} icon={KIND_ICONS[version.kind]} />}
          title={t("documents.detail.version", { number: versions.length - index })}
          subtitle={formatInstant(addedAt(version))}
          onPress={() => navigation.push("Document", { cboId, documentId: version.id })}
        />
      ))}
    </Section>
  );
}

export function AccessLog({ document }) {
  const { t } = useTranslation();
  const { data: entries = [] } = useAccessLog(document);
  const items = entries.slice(0, SHOWN_ENTRIES).map(({ user, action, at }) => ({
    label: `${valueText(action)} · ${formatInstant(at)}`,
    value: user?.name ?? t("documents.detail.someone"),
  }));
  if (entries.length === 0) return null;
  return (
    <Card title={t("documents.detail.log")}>
      <KeyValues items={items} />
      {entries.length > SHOWN_ENTRIES && (
        <Caption>{t("documents.detail.logMore", { count: entries.length - SHOWN_ENTRIES })}</Caption>
      )}
    </Card>
  );
}

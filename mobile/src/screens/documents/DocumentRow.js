import { dayAt, isExpired, lastRestoreDay } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Chip, ListRow, Row, StatusChip } from "../../components";
import { addedAt } from "../../features/documents/library";
import { Thumbnail } from "../../features/documents/Thumbnail";
import { EntryUploadChip } from "../../features/documents/UploadChip";
import { documentName, KIND_ICONS, ownerName } from "../../features/documents/words";
import { today } from "../../features/records";
import { formatDay } from "../../i18n";

export function DocumentChips({ entry }) {
  const { t } = useTranslation();
  const { document } = entry;
  return (
    <Row wrap gap="xs">
      <EntryUploadChip entry={entry} />
      {document.status === "verified" && <Chip tone="success" icon="check-decagram" label={t("values.verified")} />}
      {document.status === "returned" && <StatusChip status="returned" />}
      {isExpired(document, today()) && <Chip tone="warning" icon="calendar-alert" label={t("values.expired")} />}
      {document.deleted_on && (
        <Chip
          icon="trash-can-outline"
          label={t("documents.detail.until", { day: formatDay(lastRestoreDay(document)) })}
        />
      )}
    </Row>
  );
}

export function DocumentRow({ entry, namesCbo }) {
  const navigation = useNavigation();
  const { document, owner, cbo } = entry;
  const place = [
    ownerName(document.owner_type, owner),
    namesCbo && document.owner_type !== "cbo" && cbo?.name,
    document.owner_type !== "meeting" && formatDay(dayAt(addedAt(document))),
  ];
  return (
    <ListRow
      leading={<Thumbnail id={document.id} icon={KIND_ICONS[document.kind]} />}
      title={documentName(document)}
      subtitle={place.filter(Boolean).join(" · ")}
      onPress={() => navigation.push("Document", { cboId: document.cbo_id, documentId: document.id })}
    >
      <DocumentChips entry={entry} />
    </ListRow>
  );
}

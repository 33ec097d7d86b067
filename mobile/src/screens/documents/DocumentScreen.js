import { isProof, isSupervising } from "@cooperative-erp/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Card, EmptyState, KeyValues, QueryState, Screen, Stack, useIsWide } from "../../components";
import { logAccess } from "../../features/documents/actions";
import { addedAt } from "../../features/documents/library";
import { useDocumentDetail } from "../../features/documents/useDocumentDetail";
import { FileViewer } from "../../features/documents/viewer/FileViewer";
import { documentName, kindName, ownerName, sizeLine } from "../../features/documents/words";
import { CboGate } from "../../features/records";
import { useUser } from "../../features/session";
import { formatDay, formatInstant, valueText } from "../../i18n";
import { DocumentActions } from "./DocumentActions";
import { AccessLog, EarlierVersions } from "./DocumentHistory";
import { DocumentNotices } from "./DocumentNotices";
import { DocumentChips } from "./DocumentRow";

function Facts({ detail: { document, cbo, author } }) {
  const { t } = useTranslation();
  const items = [
    { label: t("fields.documents.kind"), value: kindName(document.kind) },
    document.proof_type && { label: t("fields.documents.proof_type"), value: valueText(document.proof_type) },
    document.expires_on && { label: t("fields.documents.expires_on"), value: formatDay(document.expires_on) },
    { label: t("fields.documents.cbo_id"), value: cbo?.name },
    { label: t("fields.documents.status"), value: valueText(document.status) },
    { label: t("documents.detail.file"), value: sizeLine(document) },
    { label: t("documents.detail.addedBy"), value: author?.name },
    { label: t("fields.documents.added_at"), value: formatInstant(addedAt(document)) },
  ];
  return (
    <Card title={t("documents.detail.details")}>
      <KeyValues items={items} />
      {isProof(document) && <Caption>{t("documents.detail.logged")}</Caption>}
    </Card>
  );
}

function Detail({ detail }) {
  const supervises = isSupervising(useUser());
  const isWide = useIsWide();
  const { document, newest, earlier } = detail;
  if (newest.deleted_on && !supervises) return <DocumentNotices detail={detail} />;
  return (
    <>
      <DocumentNotices detail={detail} />
      <Stack gap="lg" style={isWide && styles.columns}>
        <Card gap="sm" style={isWide && styles.viewer}>
          <DocumentChips entry={detail} />
          <FileViewer file={document} name={documentName(document)} onOpen={() => logAccess([document], "opened")} />
        </Card>
        <Stack gap="lg" style={isWide && styles.side}>
          <DocumentActions detail={detail} />
          <Facts detail={detail} />
          {earlier.length > 0 && <EarlierVersions cboId={document.cbo_id} versions={earlier} />}
          {supervises && isProof(document) && <AccessLog document={document} />}
        </Stack>
      </Stack>
    </>
  );
}

function Loader({ cboId, documentId }) {
  const { t } = useTranslation();
  const query = useDocumentDetail(cboId, documentId);
  const { document, owner } = query.data ?? {};
  return (
    <Screen title={document && documentName(document)} subtitle={document && ownerName(document.owner_type, owner)}>
      <QueryState query={query}>
        {(detail) =>
          detail ? (
            <Detail key={documentId} detail={detail} />
          ) : (
            <EmptyState
              icon="file-question-outline"
              title={t("documents.detail.missingTitle")}
              message={t("documents.detail.missing")}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export const DocumentScreen = ({ route: { params } }) => (
  <CboGate cboId={params.cboId}>
    <Loader {...params} />
  </CboGate>
);

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-start" },
  viewer: { flex: 3 },
  side: { flex: 2 },
});

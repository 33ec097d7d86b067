import { awaitsConsent, lastRestoreDay } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Notice, Row } from "../../components";
import { retryUploads } from "../../features/documents/actions";
import { useFileFact } from "../../features/documents/files/deviceFiles";
import { errorText, formatDay } from "../../i18n";

const Action = (props) => (
  <Row>
    <Button compact variant="secondary" {...props} />
  </Row>
);

/** Whatever about a document needs attention, each with the way to deal with it. */
export function DocumentNotices({ detail: { document, owner, newest, onServer } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problems = useFileFact(({ shelf }) => shelf.entry(document.id)?.failure);
  const cboId = document.cbo_id;

  if (newest.deleted_on) {
    const day = formatDay(lastRestoreDay(newest));
    return <Notice tone="warning" icon="trash-can-outline" message={t("documents.detail.inBin", { day })} />;
  }
  return (
    <>
      {newest.id !== document.id && (
        <Notice icon="history" message={t("documents.detail.superseded")}>
          <Action
            label={t("documents.detail.openNewest")}
            onPress={() => navigation.popTo("Document", { cboId, documentId: newest.id })}
          />
        </Notice>
      )}
      {document.status === "returned" && (
        <Notice tone="danger" title={t("documents.detail.returnedTitle")} message={document.return_reason} />
      )}
      {problems && !onServer && (
        <Notice tone="danger" title={t("documents.upload.failed")} message={errorText({ problems })}>
          <Action icon="refresh" label={t("documents.upload.retry")} onPress={() => retryUploads([document.id])} />
        </Notice>
      )}
      {owner && awaitsConsent(document, owner) && (
        <Notice icon="cellphone-lock" message={t("documents.upload.needsConsent")}>
          <Action
            label={t("documents.upload.openMember")}
            onPress={() => navigation.navigate("MemberForm", { cboId, memberId: owner.id, focus: "storage_consent" })}
          />
        </Notice>
      )}
    </>
  );
}

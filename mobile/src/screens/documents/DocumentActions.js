import { awaitsConsent, isSupervising } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Row } from "../../components";
import {
  deleteDocument,
  restoreDocument,
  returnDocument,
  shareDocument,
  verifyDocument,
} from "../../features/documents/actions";
import { useUser } from "../../features/session";

export function DocumentActions({ detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supervises = isSupervising(useUser());
  const { document, owner, newest } = detail;
  const isInUse = newest.id === document.id && !document.deleted_on;
  const action = (name, icon, onPress, variant = "secondary") => (
    <Button compact variant={variant} icon={icon} label={t(`documents.detail.${name}`)} onPress={onPress} />
  );
  const replace = () => navigation.navigate("DocumentForm", { cboId: document.cbo_id, replacesId: document.id });
  const reviews = supervises && isInUse;

  return (
    <Row wrap>
      {supervises && document.deleted_on && action("restore", "restore", () => restoreDocument(document), "primary")}
      {reviews &&
        document.status !== "verified" &&
        action("verify", "check-decagram", () => verifyDocument(document), "primary")}
      {reviews && document.status !== "returned" && action("return", "undo-variant", () => returnDocument(document))}
      {isInUse && action("replace", "file-replace-outline", replace)}
      {isInUse &&
        action(
          "delete",
          "trash-can-outline",
          async () => (await deleteDocument(document)) && navigation.goBack(),
          "danger",
        )}
      {!awaitsConsent(document, owner) &&
        action("share", "share-variant-outline", () => shareDocument(detail), "ghost")}
    </Row>
  );
}

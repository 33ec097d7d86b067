import { isSupervising } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Caption, Card, Chip, Row, Subheading, Touchable } from "../../components";
import { kindName, ownerName } from "../../features/documents/words";
import { useUser } from "../../features/session";
import { sizes, spacing } from "../../theme";

const LOOKS = {
  held: { tone: "success" },
  missing: { tone: "warning", icon: "plus-circle-outline" },
  expired: { tone: "danger", icon: "calendar-alert" },
  returned: { tone: "danger", icon: "undo-variant" },
};

/** One member, meeting or CBO with its papers. A missing one opens the form, and any other the document. */
export function ChecklistLine({ cboId, line, onGiveTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { owner_type: ownerType, owner_id: ownerId, papers } = line;
  const name = ownerName(ownerType, line.owner);
  const gaps = papers.filter((paper) => paper.gap);
  const collectors = [...new Set(gaps.flatMap((paper) => paper.assignee?.name ?? []))];

  const open = ({ kind, document_id: documentId }) =>
    documentId
      ? navigation.navigate("Document", { cboId, documentId })
      : navigation.navigate("DocumentForm", { cboId, ownerType, ownerId, kind });

  return (
    <Card gap="none" style={styles.card}>
      <Row between wrap gap="none">
        <Subheading>{name}</Subheading>
        {isSupervising(user) && gaps.some((paper) => !paper.assignee) && (
          <Button
            compact
            variant="ghost"
            icon="clipboard-plus-outline"
            label={t("documents.checklist.giveTask")}
            accessibilityLabel={t("documents.checklist.giveTaskFor", { name })}
            onPress={onGiveTask}
          />
        )}
      </Row>
      <Row wrap gap="none">
        {papers.map((paper) => {
          const state = paper.gap ?? "held";
          const label = t(`documents.checklist.${state}`, { kind: kindName(paper.kind) });
          return (
            <Touchable
              key={paper.kind}
              aria-label={`${label}: ${name}`}
              onPress={() => open(paper)}
              style={styles.paper}
            >
              <Chip label={label} {...LOOKS[state]} />
            </Touchable>
          );
        })}
      </Row>
      {collectors.length > 0 && (
        <Caption>{t("documents.checklist.taskGiven", { name: collectors.join(", ") })}</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  paper: { minHeight: sizes.touch, maxWidth: "100%", paddingRight: spacing.xs, justifyContent: "center" },
});

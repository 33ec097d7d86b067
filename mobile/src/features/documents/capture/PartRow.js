import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Caption, Card, IconButton, Row, Stack, Subheading } from "../../../components";
import { spacing } from "../../../theme";
import { Thumbnail } from "../Thumbnail";
import { sizeLine } from "../words";

/** One page or file of a document being made. A tool whose handler is left out is not shown. */
export function PartRow({ part, name, onEdit, onEarlier, onLater, onRemove }) {
  const { t } = useTranslation();
  const tool = (action, icon, onPress) =>
    onPress && <IconButton icon={icon} label={t(`documents.capture.${action}`, { name })} onPress={onPress} />;
  return (
    <Card gap="none" style={styles.card}>
      <Row wrap between gap="none">
        <Row gap="md">
          <Thumbnail id={part.id} icon="file-pdf-box" />
          <Stack gap="none" style={styles.words}>
            <Subheading>{name}</Subheading>
            <Caption>{sizeLine(part)}</Caption>
          </Stack>
        </Row>
        <Row gap="none">
          {tool("earlier", "arrow-up", onEarlier)}
          {tool("later", "arrow-down", onLater)}
          {tool("edit", "crop-rotate", onEdit)}
          {tool("remove", "trash-can-outline", onRemove)}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm }, words: { flexShrink: 1 } });

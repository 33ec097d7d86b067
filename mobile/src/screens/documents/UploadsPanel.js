import { useTranslation } from "react-i18next";
import { Body, Button, Caption, QueryState, Row, Section } from "../../components";
import { retryUploads } from "../../features/documents/actions";
import { freeSpace, useUploads } from "../../features/documents/useUploads";
import { formatBytes } from "../../i18n";
import { DocumentRow } from "./DocumentRow";

const SHOWN_FILES = 10;

function Uploads({ waiting, withheld, failedIds, freeableBytes }) {
  const { t } = useTranslation();
  if (waiting.length + withheld + freeableBytes === 0) return null;
  return (
    <Section title={t("documents.panel.title")}>
      {waiting.length === 0 && <Body tone="neutral">{t("documents.panel.allSent")}</Body>}
      {waiting.slice(0, SHOWN_FILES).map((entry) => (
        <DocumentRow key={entry.document.id} entry={entry} namesCbo />
      ))}
      {waiting.length > SHOWN_FILES && (
        <Caption>{t("documents.panel.more", { count: waiting.length - SHOWN_FILES })}</Caption>
      )}
      {withheld > 0 && <Caption>{t("documents.panel.withheld", { count: withheld })}</Caption>}
      <Row wrap>
        {failedIds.length > 0 && (
          <Button icon="refresh" label={t("documents.panel.retryAll")} onPress={() => retryUploads(failedIds)} />
        )}
        {freeableBytes > 0 && (
          <Button
            variant="secondary"
            icon="broom"
            label={t("documents.panel.free", { size: formatBytes(freeableBytes) })}
            onPress={freeSpace}
          />
        )}
      </Row>
    </Section>
  );
}

/** The Sync tab's account of files. */
export const UploadsPanel = () => <QueryState query={useUploads()}>{(uploads) => <Uploads {...uploads} />}</QueryState>;

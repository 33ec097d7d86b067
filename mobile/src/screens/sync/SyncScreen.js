import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Heading, List, Notice, Screen } from "../../components";
import { syncNow } from "../../features/sync";
import { useChanges } from "../../features/sync/useChanges";
import { formatInstant } from "../../i18n";
import { spacing } from "../../theme";
import { ChangeRow } from "./ChangeRow";
import { SYNC_PANELS } from "./panels";
import { SyncStatusCard } from "./SyncStatusCard";

const SECTIONS = ["stuck", "queued", "sent"];

function ResetNotice({ rows, reset }) {
  const { t } = useTranslation();
  const keptUntil = reset.until ? t("sync.reset.until", { when: formatInstant(reset.until) }) : "";
  const message = rows > 0 ? `${t("sync.reset.setAside", { count: rows })} ${keptUntil}` : t("sync.reset.cleared");
  return <Notice icon="restore" title={t("sync.reset.title")} message={message} />;
}

export function SyncScreen() {
  const { t } = useTranslation();
  const query = useChanges();
  const changes = query.data;
  const items = SECTIONS.flatMap((section) =>
    changes?.[section].length > 0 ? [{ key: section }, ...changes[section]] : [],
  );
  const header = changes && (
    <>
      <SyncStatusCard changes={changes} />
      {changes.setAside.reset && <ResetNotice {...changes.setAside} />}
      {SYNC_PANELS.map((Panel, index) => (
        <Panel key={index} />
      ))}
    </>
  );

  return (
    <Screen scroll={false}>
      <List
        query={query}
        data={items}
        keyOf={(item) => item.key}
        header={header}
        // The status card shows a failure.
        onRefresh={() => syncNow().catch(() => {})}
        renderItem={(item) =>
          item.op ? (
            <ChangeRow change={item} />
          ) : (
            <Heading style={styles.heading}>{t(`sync.section.${item.key}`)}</Heading>
          )
        }
        empty={{ icon: "cloud-upload-outline", title: t("sync.empty.title"), message: t("sync.empty.message") }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});

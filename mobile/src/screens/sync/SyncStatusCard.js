import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Caption,
  Card,
  Divider,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Subheading,
  SwitchBox,
  useIsWide,
} from "../../components";
import { useSession } from "../../features/session";
import { setWorkOffline, syncNow, useDownloads, useSyncStatus } from "../../features/sync";
import { errorText, formatInstant } from "../../i18n";

const HOUR_MS = 60 * 60 * 1000;

function headline({ stuck, queued }, { error, lastSyncedAt }, workOffline) {
  if (stuck.length > 0) return { key: "stuck", count: stuck.length, icon: "alert-circle-outline", tone: "danger" };
  const icon = workOffline || error?.offline ? "cloud-off-outline" : "cloud-upload-outline";
  if (queued.length > 0) return { key: "queued", count: queued.length, icon, tone: "warning" };
  if (workOffline || error || !lastSyncedAt) return { key: "empty", icon, tone: "neutral" };
  return { key: "done", icon: "cloud-check-outline", tone: "success" };
}

function Progress({ status: { phase, done, total, retry } }) {
  const { t } = useTranslation();
  // A pull does not know its size, so its bar only closes in on the end.
  const value = phase === "push" ? (0.1 + done / total) / 2.2 : 1 - 0.5 / (1 + done / 2000);
  const label = retry > 0 ? t("sync.progress.retry", { retry }) : t(`sync.progress.${phase}`, { done, total });
  return <ProgressBar value={value} label={label} tone={retry > 0 ? "warning" : undefined} />;
}

function SyncButtons({ disabled }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const Layout = isWide ? Row : Stack;
  const half = { variant: "secondary", compact: !isWide, grow: !isWide, disabled };
  return (
    <Stack gap="sm">
      <Layout gap="sm">
        <Button icon="sync" label={t("sync.now")} disabled={disabled} onPress={() => syncNow()} />
        <Row wrap>
          <Button {...half} icon="arrow-up" label={t("sync.pushOnly")} onPress={() => syncNow({ fetching: false })} />
          <Button {...half} icon="arrow-down" label={t("sync.pullOnly")} onPress={() => syncNow({ sending: false })} />
        </Row>
      </Layout>
      {disabled && <Caption center={!isWide}>{t("sync.offlineFirst")}</Caption>}
    </Stack>
  );
}

export function SyncStatusCard({ changes }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const downloads = useDownloads();
  const workOffline = useSession((state) => state.workOffline);
  const { key, count, icon, tone } = headline(changes, status, workOffline);
  const { error, lastSyncedAt, clockAheadBy } = status;

  return (
    <Card>
      <Row gap="md">
        <Avatar icon={icon} tone={tone} size={52} />
        <Stack grow gap="none" role="status">
          <Subheading>{t(`sync.headline.${key}`, { count })}</Subheading>
          <Caption>
            {lastSyncedAt ? t("sync.lastSynced", { when: formatInstant(lastSyncedAt) }) : t("sync.neverSynced")}
          </Caption>
        </Stack>
      </Row>
      {error && !workOffline && (
        <Notice
          tone={error.offline ? "warning" : "danger"}
          icon={error.offline ? "cloud-off-outline" : undefined}
          title={t(error.offline ? "common.offlineTitle" : "sync.failed")}
          message={error.offline ? t("sync.offlineHelp") : errorText(error)}
        />
      )}
      {Math.abs(clockAheadBy) > HOUR_MS && (
        <Notice tone="warning" icon="clock-alert-outline" message={t("sync.wrongClock")} />
      )}
      <SyncButtons disabled={workOffline} />
      {status.phase && <Progress status={status} />}
      {downloads.running && (
        <ProgressBar
          value={downloads.done / downloads.total}
          label={t("sync.progress.download", { done: downloads.done, total: downloads.total })}
        />
      )}
      <Divider />
      <SwitchBox
        label={t("sync.workOffline")}
        hint={t("sync.workOfflineHint")}
        value={workOffline}
        onChange={setWorkOffline}
      />
    </Card>
  );
}

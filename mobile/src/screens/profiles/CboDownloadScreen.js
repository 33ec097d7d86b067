import { sumBy } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Button,
  Caption,
  Card,
  CheckBox,
  Chip,
  IconButton,
  List,
  Notice,
  ProgressBar,
  Row,
  Screen,
  SearchBox,
  Stack,
  Subheading,
  toast,
} from "../../components";
import { useAssignedCbos } from "../../features/profiles/useAssignedCbos";
import { cancelDownloads, downloadCbos, removeCbos, useDownloads, useSyncStatus } from "../../features/sync";
import { errorText, formatBytes, formatInstant, valueText } from "../../i18n";
import { CboAvatar } from "./CboRow";

const SEARCH_FROM = 8;

function DownloadRow({ cbo, isHeld, isWaiting, isPicked, onPick, syncedAt }) {
  const { t } = useTranslation();
  const facts = [valueText(cbo.type), cbo.village, cbo.size_bytes != null && formatBytes(cbo.size_bytes)];
  const words = (
    <Stack grow gap="xxs">
      <Subheading>{cbo.name}</Subheading>
      <Caption>{facts.filter(Boolean).join(" · ")}</Caption>
      <Caption>{syncedAt ? t("sync.lastSynced", { when: formatInstant(syncedAt) }) : t("sync.neverSynced")}</Caption>
      {isHeld && <Chip tone="success" label={t("download.held")} />}
      {isWaiting && <Chip tone="warning" icon="clock-outline" label={t("download.waiting")} />}
    </Stack>
  );

  async function remove() {
    const question = { title: t("download.removeQuestion", { name: cbo.name }), message: t("download.removeHint") };
    if (await askToConfirm({ ...question, confirmLabel: t("download.remove"), danger: true }))
      await removeCbos([cbo.id]);
  }
  return (
    <Card>
      {isHeld ? (
        <Row gap="md">
          <CboAvatar cbo={cbo} />
          {words}
          <IconButton
            icon="cellphone-remove"
            tone="danger"
            label={`${t("download.remove")}: ${cbo.name}`}
            onPress={remove}
          />
        </Row>
      ) : (
        <CheckBox label={cbo.name} value={isPicked || isWaiting} disabled={isWaiting} onChange={onPick}>
          {words}
        </CheckBox>
      )}
    </Card>
  );
}

function Progress({ downloads: { running, done, total, waiting, error }, onResume }) {
  const { t } = useTranslation();
  if (running)
    return <ProgressBar value={total ? done / total : 0} label={t("sync.progress.download", { done, total })} />;
  return (
    <>
      <Notice
        tone="warning"
        title={t("download.stopped", { count: waiting.length })}
        message={error && errorText(error)}
      />
      <Row wrap>
        <Button grow variant="secondary" label={t("common.cancel")} onPress={cancelDownloads} />
        <Button grow icon="play" label={t("download.resume")} onPress={onResume} />
      </Row>
    </>
  );
}

export function CboDownloadScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [pickedIds, setPickedIds] = useState(() => new Set());
  const assigned = useAssignedCbos(text);
  const downloads = useDownloads();
  const { lastSyncedAt } = useSyncStatus();
  const [held, waiting] = [new Set(downloads.held), new Set(downloads.waiting)];
  const available = assigned.cbos.filter(({ id }) => !held.has(id) && !waiting.has(id));
  const picked = available.filter(({ id }) => pickedIds.has(id));

  function pick(cbos, isPicked) {
    const ids = new Set(pickedIds);
    for (const { id } of cbos) ids[isPicked ? "add" : "delete"](id);
    setPickedIds(ids);
  }
  async function download(ids) {
    setPickedIds(new Set());
    await downloadCbos(ids);
    toast.success(t("download.finished"));
    if (navigation.isFocused()) navigation.popTo("Home", { screen: "Cbos" });
  }

  const header = assigned.total > 0 && (
    <>
      {assigned.error && <Notice tone="warning" title={t("download.onlyHeld")} message={errorText(assigned.error)} />}
      {assigned.total >= SEARCH_FROM && <SearchBox value={text} onChange={setText} />}
      {available.length > 0 && (
        <CheckBox
          label={t("download.all", { total: available.length })}
          value={picked.length === available.length}
          onChange={(isPicked) => pick(available, isPicked)}
        />
      )}
    </>
  );
  const size = formatBytes(sumBy(picked, (cbo) => cbo.size_bytes));
  const footer =
    downloads.running || waiting.size > 0 ? (
      <Progress downloads={downloads} onResume={() => download(downloads.waiting)} />
    ) : (
      available.length > 0 && (
        <Button
          icon="cloud-download-outline"
          label={picked.length > 0 ? t("download.start", { total: picked.length, size }) : t("profiles.list.download")}
          disabledReason={picked.length === 0 && t("download.pickFirst")}
          onPress={() => download(picked.map(({ id }) => id))}
        />
      )
    );
  return (
    <Screen scroll={false} footer={footer}>
      <List
        query={assigned.total > 0 ? { reload: assigned.reload } : assigned}
        data={assigned.cbos}
        keyOf={({ id }) => id}
        initialNumToRender={8}
        windowSize={5}
        header={header}
        empty={
          text
            ? { icon: "magnify", title: t("profiles.list.noMatch") }
            : { icon: "cloud-question-outline", title: t("download.none"), message: t("download.noneHint") }
        }
        renderItem={(cbo) => (
          <DownloadRow
            cbo={cbo}
            isHeld={held.has(cbo.id)}
            isWaiting={waiting.has(cbo.id)}
            isPicked={pickedIds.has(cbo.id)}
            onPick={(isPicked) => pick([cbo], isPicked)}
            syncedAt={held.has(cbo.id) ? lastSyncedAt : cbo.last_synced_at}
          />
        )}
      />
    </Screen>
  );
}

import { foldName, RESET_UNDO_DAYS } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  askToConfirm,
  Body,
  Button,
  Card,
  Grid,
  KeyValues,
  Notice,
  QueryState,
  Row,
  Screen,
  TextBox,
  toast,
} from "../../components";
import { fetchResetPreview, resetBlock, undoBlockReset } from "../../features/classroom/api";
import { useRemoteQuery } from "../../features/records";
import { useSession } from "../../features/session";
import { formatInstant } from "../../i18n";

function Counts({ title, counts, note }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <KeyValues items={counts.map(({ table, count }) => ({ label: t(`tables.${table}`), value: count }))} />
      <Body tone="neutral">{note}</Body>
    </Card>
  );
}

function UndoNotice({ blockId, last_reset: { reset_at, undo_until }, onDone }) {
  const { t } = useTranslation();
  async function undo() {
    const question = { title: t("classroom.reset.undoQuestion"), message: t("classroom.reset.undoMessage") };
    if (!(await askToConfirm({ ...question, confirmLabel: t("classroom.reset.undo"), danger: true }))) return;
    await undoBlockReset(blockId);
    await onDone();
    toast.success(t("classroom.reset.undone"));
  }
  return (
    <Notice
      icon="history"
      title={t("classroom.reset.lastReset", { at: formatInstant(reset_at) })}
      message={t("classroom.reset.undoUntil", { at: formatInstant(undo_until) })}
    >
      <Row>
        <Button variant="secondary" icon="undo-variant" label={t("classroom.reset.undo")} onPress={undo} />
      </Row>
    </Notice>
  );
}

function ResetForm({ blockId, name, removed, kept, onDone }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  async function reset() {
    await resetBlock(blockId);
    setTyped(null);
    await onDone();
    toast.success(t("classroom.reset.done", { name }));
  }
  return (
    <>
      <Grid minWidth={280}>
        <Counts
          title={t("classroom.reset.removed")}
          counts={removed}
          note={t(removed.length > 0 ? "classroom.reset.removedNote" : "classroom.reset.nothing")}
        />
        <Counts title={t("classroom.reset.kept")} counts={kept} note={t("classroom.reset.keptNote")} />
      </Grid>
      <Card>
        <Body>{t("classroom.reset.explanation", { name, days: RESET_UNDO_DAYS })}</Body>
        <TextBox label={t("classroom.reset.typeName")} value={typed} onChange={setTyped} autoCorrect={false} />
        <Button
          variant="danger"
          icon="delete-restore"
          label={t("classroom.reset.action")}
          disabledReason={foldName(typed) === foldName(name) ? undefined : t("classroom.reset.typeFirst", { name })}
          onPress={reset}
        />
      </Card>
    </>
  );
}

export function BlockResetScreen() {
  const blockId = useSession((session) => session.blockId);
  const query = useRemoteQuery(["reset", blockId], () => fetchResetPreview(blockId), { gcTime: 0 });
  return (
    <Screen narrow subtitle={query.data?.name} onRefresh={query.reload}>
      <QueryState query={query}>
        {(preview) => (
          <>
            {preview.last_reset && <UndoNotice blockId={blockId} {...preview} onDone={query.reload} />}
            <ResetForm blockId={blockId} {...preview} onDone={query.reload} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

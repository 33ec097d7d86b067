import { checklistTotals } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, EmptyState, ProgressBar, QueryState, Stack, SwitchBox } from "../../components";
import { useChecklist } from "../../features/documents/useChecklist";
import { ChecklistLine } from "./ChecklistLine";
import { GapTaskDialog } from "./GapTaskDialog";

const PAGE_LENGTH = 25;

export function PapersProgress({ held, needed }) {
  const { t } = useTranslation();
  const label = t("documents.checklist.progress", { held, needed });
  return <ProgressBar value={held / needed} label={label} tone={held === needed ? "success" : undefined} />;
}

function Lines({ cbo, lines }) {
  const { t } = useTranslation();
  const [onlyGaps, setOnlyGaps] = useState(true);
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const [taskLine, setTaskLine] = useState();
  const chosen = lines.filter((line) => !onlyGaps || line.papers.some((paper) => paper.gap));
  return (
    <Stack gap="sm">
      <Card gap="xs">
        <PapersProgress {...checklistTotals(lines)} />
        <SwitchBox label={t("documents.checklist.onlyGaps")} value={onlyGaps} onChange={setOnlyGaps} />
      </Card>
      {chosen.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t("documents.checklist.completeTitle")}
          message={t("documents.checklist.complete")}
        />
      )}
      {chosen.slice(0, limit).map((line) => (
        <ChecklistLine key={line.owner_id} cboId={cbo.id} line={line} onGiveTask={() => setTaskLine(line)} />
      ))}
      {chosen.length > limit && (
        <Button
          variant="secondary"
          label={t("common.showMore", { count: chosen.length - limit })}
          onPress={() => setLimit(limit + PAGE_LENGTH)}
        />
      )}
      {taskLine && <GapTaskDialog cbo={cbo} line={taskLine} onClose={() => setTaskLine(undefined)} />}
    </Stack>
  );
}

export const Checklist = ({ cbo }) => (
  <QueryState query={useChecklist(cbo.id)}>{(lines) => <Lines cbo={cbo} lines={lines} />}</QueryState>
);

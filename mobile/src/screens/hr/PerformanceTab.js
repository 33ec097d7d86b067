import { mayManageStaff } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Caption,
  Card,
  Chart,
  EmptyState,
  ExportButton,
  Figure,
  Grid,
  KeyValues,
  PrintButton,
  QuarterStepper,
  QueryState,
  Row,
  Section,
} from "../../components";
import { appraisalPaper, kpiTable } from "../../features/hr/papers";
import { reopenReview, useQuarter } from "../../features/hr/reviews";
import { SyncMark } from "../../features/records";
import { useUser } from "../../features/session";
import { FollowUpDialog, LearningTasks } from "./FollowUp";
import { KpiLine } from "./KpiLine";
import { ReviewComments } from "./ReviewComments";
import { StageChip } from "./StageChip";

const TOP_SCORE = 120;
const TREND_QUARTERS = 8;

function ManagerActions({ quarter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stage, kpis } = quarter;
  const go = (route) => () => navigation.navigate(route, { userId: quarter.user_id, quarter: quarter.quarter });
  if (stage === "draft")
    return (
      <Button
        grow
        icon="target"
        label={t(kpis.length > 0 ? "hr.kpi.finishSetting" : "hr.kpi.set")}
        onPress={go("KpiForm")}
      />
    );
  if (stage === "reviewed")
    return <Button grow variant="secondary" label={t("hr.review.reopen")} onPress={() => reopenReview(quarter)} />;
  return (
    stage === "issued" && (
      <>
        <Button grow icon="clipboard-check-outline" label={t("hr.review.start")} onPress={go("Review")} />
        <Button grow variant="secondary" label={t("hr.kpi.change")} onPress={go("KpiForm")} />
      </>
    )
  );
}

function Trend({ trend }) {
  const { t } = useTranslation();
  const scored = trend.filter(({ score }) => score !== null).slice(-TREND_QUARTERS);
  if (scored.length < 2) return null;
  const points = scored.map(({ quarter, score }) => ({ label: quarter.slice(2), value: score }));
  const items = scored.map(({ quarter, score, provisional }) => ({
    label: quarter,
    value: provisional ? t("hr.soFar", { score }) : score,
  }));
  return (
    <Card title={t("hr.trend")}>
      <Chart kind="bar" title={t("hr.trend")} max={TOP_SCORE} points={points} />
      <KeyValues items={items} />
    </Card>
  );
}

function Scorecard({ employee, quarter, manages }) {
  const { t } = useTranslation();
  const [weakKpi, setWeakKpi] = useState(null);
  const { lines, score, provisional, stage, appraisal } = quarter;
  return (
    <>
      <Card title={t(provisional ? "hr.provisional" : "hr.score")} action={<StageChip stage={stage} />}>
        <Figure>{t("hr.outOf120", { score })}</Figure>
        <Caption>{t(`hr.stageHelp.${stage}`)}</Caption>
        {appraisal && <SyncMark table="appraisals" id={appraisal.id} />}
        <Row wrap>
          {manages && <ManagerActions quarter={quarter} />}
          <PrintButton grow label={t("hr.review.print")} content={() => appraisalPaper(employee, quarter)} />
        </Row>
      </Card>
      <Section
        title={t("hr.kpi.title")}
        action={<ExportButton compact title={`${employee.name} ${quarter.quarter}`} table={() => kpiTable(quarter)} />}
      >
        <Caption>{t("hr.kpi.formula")}</Caption>
        <Grid minWidth={320}>
          {lines.map((line) => (
            <KpiLine key={line.id} line={line} onTrain={manages && (() => setWeakKpi(line))} />
          ))}
        </Grid>
      </Section>
      {stage !== "draft" && <ReviewComments quarter={quarter} />}
      {weakKpi && <FollowUpDialog kpi={weakKpi} onClose={() => setWeakKpi(null)} />}
    </>
  );
}

export function PerformanceTab({ employee, quarter: shown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manages = mayManageStaff(useUser(), employee.id);
  const show = (quarter) => (
    <>
      {quarter.kpis.length > 0 ? (
        <Scorecard employee={employee} quarter={quarter} manages={manages} />
      ) : (
        <EmptyState icon="target" title={t("hr.kpi.none")} message={t(manages ? "hr.kpi.noneHelp" : "hr.kpi.noneYet")}>
          {manages && <ManagerActions quarter={quarter} />}
        </EmptyState>
      )}
      <Trend trend={quarter.trend} />
      <LearningTasks userId={employee.id} />
    </>
  );
  return (
    <>
      <QuarterStepper value={shown} onChange={(quarter) => navigation.setParams({ quarter })} />
      <QueryState query={useQuarter(employee.id, shown)}>{show}</QueryState>
    </>
  );
}

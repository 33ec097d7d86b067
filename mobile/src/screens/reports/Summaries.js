// The charts for one CBO, for a federation's members, and for the block.
import { CBO_TYPES, isSupervising } from "@cooperative-erp/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceBox, Notice, QueryState } from "../../components";
import { joined } from "../../features/books/words";
import { reportFrom, useHeldMembersReport, useServerReport } from "../../features/reports/queries";
import { useUser } from "../../features/session";
import { Figures } from "./Figures";

export function CboCharts({ facts, period }) {
  const report = useMemo(() => reportFrom([facts], period), [facts, period]);
  return <Figures name={facts.cbo.name} period={period} report={report} />;
}

function ServerCharts({ name, period, ...filter }) {
  const { t } = useTranslation();
  const query = useServerReport({ ...period, ...filter });
  const show = (report) => (
    <>
      {query.offline && <Notice tone="warning" title={t("reports.stale")} />}
      <Figures byCbo name={name} period={period} report={report} />
    </>
  );
  return <QueryState query={query}>{show}</QueryState>;
}

function HeldMemberCharts({ name, period, within }) {
  const { t } = useTranslation();
  const show = ({ missing, ...report }) => (
    <>
      {missing > 0 && (
        <Notice tone="warning" title={t("reports.notHeld", { number: missing })} message={t("reports.notHeldHint")} />
      )}
      <Figures byCbo name={name} period={period} report={report} />
    </>
  );
  return <QueryState query={useHeldMembersReport(within, period)}>{show}</QueryState>;
}

/** A trainee may read only the books of the CBOs that she holds, so hers come from the device. */
export function MemberCharts({ facts: { cbo }, period }) {
  const { t } = useTranslation();
  const Charts = isSupervising(useUser()) ? ServerCharts : HeldMemberCharts;
  return <Charts name={joined(cbo.name, t("reports.tabs.members"))} period={period} within={cbo.id} />;
}

export function BlockCharts({ period }) {
  const { t } = useTranslation();
  const [tier, setTier] = useState("SHG");
  return (
    <>
      <ChoiceBox
        label={t("reports.tier")}
        hint={t("reports.tierHint")}
        options={CBO_TYPES.map((value) => ({ value, label: value }))}
        value={tier}
        onChange={setTier}
      />
      {period && <ServerCharts name={joined(t("reports.block"), tier)} period={period} tier={tier} />}
    </>
  );
}

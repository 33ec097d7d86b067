import { isFederation, isSupervising } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DateBox, EmptyState, Grid, QueryState, Screen, SelectBox, Tabs } from "../../components";
import { useBookFacts } from "../../features/books/useBookFacts";
import { joined } from "../../features/books/words";
import { CboGate } from "../../features/records";
import { periodErrors, usualPeriod } from "../../features/reports/period";
import { useReportedCbos } from "../../features/reports/queries";
import { useUser } from "../../features/session";
import { Ledger, TrialBalance } from "./Accounts";
import { BlockCharts, CboCharts, MemberCharts } from "./Summaries";

const VIEWS = { charts: CboCharts, members: MemberCharts, ledger: Ledger, trial: TrialBalance };

/** The date boxes, then `children(period)`, with no period while a date is wrong. `oneDay` asks only for its end. */
function Dates({ period, onChange, oneDay, children }) {
  const { t } = useTranslation();
  const errors = periodErrors(oneDay ? { from: period.to, to: period.to } : period);
  const box = (name, label) => (
    <DateBox
      key={name}
      label={label}
      value={period[name]}
      error={errors[name]}
      onChange={(day) => onChange({ ...period, [name]: day })}
    />
  );
  return (
    <>
      <Grid minWidth={150}>
        {oneDay ? box("to", t("reports.asOn")) : [box("from", t("reports.from")), box("to", t("reports.to"))]}
      </Grid>
      {children(errors.from || errors.to ? undefined : period)}
    </>
  );
}

function CboReports({ cbo, tab: wanted, onTab, dates }) {
  const { t } = useTranslation();
  const query = useBookFacts(cbo.id);
  const tabs = Object.keys(VIEWS).filter((name) => name !== "members" || isFederation(cbo));
  const tab = tabs.includes(wanted) ? wanted : tabs[0];
  const Shown = VIEWS[tab];
  const options = tabs.map((value) => ({ value, label: t(`reports.tabs.${value}`) }));
  return (
    <>
      <Tabs label={t("reports.show")} options={options} value={tab} onChange={onTab} />
      <Dates {...dates} oneDay={tab === "trial"}>
        {(period) => (
          <QueryState query={query}>{(facts) => facts && period && <Shown facts={facts} period={period} />}</QueryState>
        )}
      </Dates>
    </>
  );
}

export function ReportsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { cboId, tab, from, to } = route.params ?? {};
  const seesBlock = isSupervising(useUser());
  const [period, onChange] = useState(() => (from && to ? { from, to } : usualPeriod()));
  const query = useReportedCbos(cboId);

  function show(cbos) {
    const cbo = cbos.find(({ id }) => id === cboId) ?? (seesBlock ? undefined : cbos[0]);
    if (!cbo && !seesBlock)
      return <EmptyState icon="chart-bar" title={t("reports.noCbos")} message={t("reports.noCbosHint")} />;
    const dates = { period, onChange };
    return (
      <>
        <SelectBox
          label={t("reports.subject")}
          placeholder={seesBlock ? t("reports.block") : undefined}
          options={cbos.map(({ id, name, type, village }) => ({ value: id, label: joined(name, type, village) }))}
          value={cbo?.id}
          onChange={(id) => navigation.setParams({ cboId: id ?? undefined })}
        />
        {cbo ? (
          <CboReports cbo={cbo} tab={tab} onTab={(next) => navigation.setParams({ tab: next })} dates={dates} />
        ) : (
          <Dates {...dates}>{(chosen) => <BlockCharts period={chosen} />}</Dates>
        )}
      </>
    );
  }
  return (
    <CboGate cboId={cboId}>
      <Screen>
        <QueryState query={query}>{show}</QueryState>
      </Screen>
    </CboGate>
  );
}

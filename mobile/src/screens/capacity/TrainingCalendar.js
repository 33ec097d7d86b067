import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ExportableTable, MonthStepper, QueryState, Section, StatusChip } from "../../components";
import { useTrainingCalendar } from "../../features/capacity/block";
import { useCatalogue } from "../../features/capacity/plan";
import { sessionTitle } from "../../features/capacity/words";
import { today } from "../../features/records";
import { formatDay, formatMonth, valueText } from "../../i18n";
import { MonthGrid } from "./MonthGrid";

function SessionTable({ title, sessions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogue = useCatalogue().data ?? [];
  const columns = [
    { title: t("values.SHG"), flex: 2, cell: (session) => session.cbo_name },
    { title: t("fields.capacity_plan_items.module_id"), flex: 2, cell: (session) => sessionTitle(session, catalogue) },
    { title: t("fields.capacity_plan_items.due"), cell: ({ day }) => ({ day }) },
    { title: t("fields.capacity_plan_items.assignee_id"), flex: 1.5, cell: (session) => session.assignee_name },
    {
      title: t("capacity.plan.status"),
      cell: ({ state }) => valueText(state),
      render: ({ state }) => <StatusChip status={state} />,
    },
  ];
  return (
    <Section title={title}>
      <ExportableTable
        title={title}
        columns={columns}
        rows={sessions}
        toneOf={({ state }) => (state === "overdue" ? "danger" : undefined)}
        onRowPress={({ id, cbo_id }) => navigation.navigate("PlanItem", { cboId: cbo_id, itemId: id })}
      />
    </Section>
  );
}

export function TrainingCalendar({ month = today().slice(0, 7) }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selected, setSelected] = useState(null);
  const day = selected?.startsWith(month) ? selected : null;
  const query = useTrainingCalendar(month);
  return (
    <>
      <MonthStepper value={month} onChange={(value) => navigation.setParams({ month: value })} />
      <QueryState query={query}>
        {({ sessions, overdue }) => (
          <>
            <MonthGrid month={month} sessions={sessions} selected={day} onSelect={setSelected} />
            {sessions.length === 0 ? (
              <EmptyState
                icon="calendar-blank-outline"
                title={t("capacity.block.noSessions")}
                message={t("capacity.block.noSessionsHelp")}
              />
            ) : (
              <SessionTable
                title={day ? formatDay(day) : formatMonth(month)}
                sessions={sessions.filter((session) => !day || session.day === day)}
              />
            )}
            {overdue.length > 0 && <SessionTable title={t("capacity.block.allOverdue")} sessions={overdue} />}
          </>
        )}
      </QueryState>
    </>
  );
}

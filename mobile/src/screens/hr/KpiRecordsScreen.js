import { useTranslation } from "react-i18next";
import { Chip, List, ListRow, Notice, Screen } from "../../components";
import { useLearningChoices } from "../../features/hr/followUp";
import { useMeasures } from "../../features/hr/reviews";
import { exerciseTitle } from "../../features/training/words";
import { formatDay } from "../../i18n";

const ROUTES = {
  meetings: ({ id, cbo_id }) => ["Meeting", { cboId: cbo_id, meetingId: id }],
  cbos: ({ id }) => ["CboProfile", { cboId: id }],
  capacity_plan_items: ({ id, cbo_id }) => ["PlanItem", { cboId: cbo_id, itemId: id }],
};

/** The records behind a suggested figure. */
export function KpiRecordsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId, quarter, measure } = route.params;
  const query = useMeasures(userId, quarter);
  const exercises = useLearningChoices().data?.exercises ?? [];
  const { value, records } = query.data?.[measure] ?? {};

  function show(record) {
    const { table, title, cbo_name, exercise_id, day, met, score } = record;
    const exercise = exercises.find(({ id }) => id === exercise_id);
    const [name, ...details] = [exercise && exerciseTitle(exercise), title, cbo_name, formatDay(day)].filter(Boolean);
    const verdict = met !== undefined && (
      <Chip
        tone={met ? "success" : "warning"}
        label={t(`hr.verdicts.${table === "cbos" ? "profile" : "time"}.${met}`)}
      />
    );
    const open = ROUTES[table] && (() => navigation.navigate(...ROUTES[table](record)));
    return <ListRow title={name} subtitle={details.join(" · ")} trailing={score ?? verdict} onPress={open} />;
  }
  return (
    <Screen scroll={false} subtitle={quarter}>
      <List
        query={query}
        data={records}
        header={
          records && (
            <Notice title={`${t(`hr.kpiNames.${measure}`)}: ${value ?? "–"}`} message={t(`hr.measures.${measure}`)} />
          )
        }
        empty={{ icon: "file-search-outline", title: t("hr.review.nothingToMeasure") }}
        renderItem={show}
      />
    </Screen>
  );
}

import { useTranslation } from "react-i18next";
import { Button, List, ListRow, ProgressBar, Screen } from "../../components";
import { useBatches } from "../../features/classroom/queries";
import { syncNow } from "../../features/sync";
import { formatDay } from "../../i18n";

export function BatchesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBatches();

  const renderBatch = ({ id, course, trainees, complete }) => (
    <ListRow
      icon="google-classroom"
      title={course.name}
      subtitle={[
        t("classroom.batches.trainees", { count: trainees }),
        t("classroom.batches.exercises", { count: course.exercise_ids.length }),
        course.due && t("classroom.batches.due", { day: formatDay(course.due) }),
      ]
        .filter(Boolean)
        .join(" · ")}
      onPress={() => navigation.navigate("Batch", { batchId: id })}
    >
      {trainees > 0 && (
        <ProgressBar
          tone="success"
          value={complete / trainees}
          label={t("classroom.batches.certified", { complete, trainees })}
        />
      )}
    </ListRow>
  );

  return (
    <Screen
      scroll={false}
      footer={
        <Button icon="plus" label={t("classroom.batches.new")} onPress={() => navigation.navigate("BatchForm")} />
      }
    >
      <List
        query={query}
        renderItem={renderBatch}
        onRefresh={syncNow}
        empty={{
          icon: "google-classroom",
          title: t("classroom.batches.emptyTitle"),
          message: t("classroom.batches.emptyMessage"),
        }}
      />
    </Screen>
  );
}

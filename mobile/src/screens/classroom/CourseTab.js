import { useTranslation } from "react-i18next";
import { Button, Card, DataTable, KeyValues } from "../../components";
import { exerciseTitle } from "../../features/training/words";
import { formatDay } from "../../i18n";

export function CourseTab({ board: { batch, course, exercises, trainees }, navigation }) {
  const { t } = useTranslation();
  const countOf = (index, has) => trainees.filter(({ standings }) => standings[index] && has(standings[index])).length;
  const rows = exercises.map((exercise, index) => ({
    title: `${index + 1}. ${exerciseTitle(exercise)}`,
    started: countOf(index, ({ attempts }) => attempts.length > 0),
    passed: countOf(index, ({ passed }) => passed),
    stuck: countOf(index, ({ stuck }) => stuck),
  }));
  const edit = () => navigation.navigate("BatchForm", { batchId: batch.id });
  return (
    <>
      <Card
        title={t("classroom.tabs.course")}
        action={
          <Button compact variant="secondary" icon="pencil-outline" label={t("classroom.form.edit")} onPress={edit} />
        }
      >
        <KeyValues
          items={[
            {
              label: t("fields.batches.modes"),
              value: course.modes.map((mode) => t(`classroom.modes.${mode}`)).join(", "),
            },
            { label: t("classroom.form.passingMode"), value: t(`classroom.modes.${course.passing_mode}`) },
            { label: t("fields.batches.pass_mark"), value: course.pass_mark },
            { label: t("fields.batches.due"), value: course.due && formatDay(course.due) },
          ]}
        />
      </Card>
      <DataTable
        rows={rows}
        columns={[
          { key: "title", title: t("classroom.columns.exercise"), flex: 1.4 },
          { key: "started", title: t("classroom.columns.started"), numeric: true, flex: 0.7 },
          { key: "passed", title: t("classroom.states.passed"), numeric: true, flex: 0.7 },
          { key: "stuck", title: t("classroom.states.stuck"), numeric: true, flex: 0.6 },
        ]}
      />
    </>
  );
}

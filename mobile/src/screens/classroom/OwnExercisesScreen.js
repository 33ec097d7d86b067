import { useTranslation } from "react-i18next";
import { Button, Chip, List, ListRow, Screen } from "../../components";
import { useOwnExercises } from "../../features/classroom/queries";
import { valueText } from "../../i18n";

export function OwnExercisesScreen({ navigation }) {
  const { t } = useTranslation();
  const renderExercise = ({ id, title, type, lines, retired }) => (
    <ListRow
      icon="lightbulb-on-outline"
      title={title}
      subtitle={t("classroom.own.summary", { type: valueText(type), count: lines.length })}
      trailing={retired ? <Chip icon="archive-outline" label={t("classroom.own.retired")} /> : null}
      onPress={() => navigation.navigate("OwnExerciseForm", { exerciseId: id })}
    />
  );
  return (
    <Screen
      scroll={false}
      footer={
        <Button icon="plus" label={t("classroom.own.new")} onPress={() => navigation.navigate("OwnExerciseForm")} />
      }
    >
      <List
        query={useOwnExercises()}
        renderItem={renderExercise}
        empty={{
          icon: "lightbulb-on-outline",
          title: t("classroom.own.emptyTitle"),
          message: t("classroom.own.emptyMessage"),
        }}
      />
    </Screen>
  );
}

import { useTranslation } from "react-i18next";
import { List, ListRow, ProgressBar, Screen, StatusChip } from "../../components";
import { useLiveQuery } from "../../features/records";
import { useUser } from "../../features/session";
import { loadOwnProgress } from "../../features/training/attempts";
import { exerciseTitle } from "../../features/training/words";
import { CertificateCard } from "./CertificateCard";

export function CourseScreen({ navigation }) {
  const { t } = useTranslation();
  const { id } = useUser();
  const query = useLiveQuery(
    async (view) => ({ ...(await loadOwnProgress(view, id)), certificates: await view.list("certificates", id) }),
    [id],
  );
  const { course, standings = [], passed, required, certificates = [] } = query.data ?? {};
  const header = (
    <>
      {certificates.map((certificate) => (
        <CertificateCard key={certificate.id} certificate={certificate} />
      ))}
      {course ? (
        <ProgressBar
          tone="success"
          value={passed / required}
          label={t("classroom.board.passedOf", { passed, total: required })}
        />
      ) : null}
    </>
  );
  const renderStanding = ({ exercise, best, status }) => (
    <ListRow
      title={exerciseTitle(exercise)}
      subtitle={best !== null && t("classroom.board.score", { score: best })}
      trailing={<StatusChip status={status} />}
      onPress={() => navigation.navigate("Exercise", { exerciseId: exercise.id })}
    />
  );
  return (
    <Screen scroll={false} subtitle={course?.name}>
      <List
        query={query}
        data={standings}
        keyOf={({ exercise }) => exercise.id}
        header={header}
        renderItem={renderStanding}
        empty={{ icon: "school-outline", title: t("problems.NOT_ENROLLED") }}
      />
    </Screen>
  );
}

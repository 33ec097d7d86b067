import { matchesSearch, searchableText, soundKeys } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  CountCard,
  EmptyState,
  Grid,
  ListRow,
  ProgressBar,
  SearchBox,
  Section,
  Stack,
  useIsWide,
} from "../../components";
import { ExportButton } from "../../components/OutputButtons";
import { boardTable, lastSyncText, STAGE_LOOKS, stateText } from "../../features/classroom/boardWords";
import { exerciseTitle } from "../../features/training/words";
import { BoardGrid } from "./BoardGrid";
import { MistakesCard } from "./MistakesCard";

function TraineeRow({ trainee, onPress }) {
  const { t } = useTranslation();
  const { name, stage, passed, standings } = trainee;
  const stuckOn = standings.filter((standing) => standing?.stuck).map(({ exercise }) => exerciseTitle(exercise));
  const label =
    stuckOn.length > 0
      ? t("classroom.board.stuckOn", { exercises: stuckOn.join(", ") })
      : t("classroom.board.passedOf", { passed, total: standings.length });
  return (
    <ListRow
      title={name}
      subtitle={lastSyncText(trainee)}
      trailing={<Chip {...STAGE_LOOKS[stage]} label={stateText(stage)} />}
      onPress={onPress}
    >
      <ProgressBar tone="success" value={passed / standings.length} label={label} />
    </ListRow>
  );
}

export function BoardTab({ board, navigation }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [stage, setStage] = useState(null);
  const [search, setSearch] = useState("");
  const typed = soundKeys(search);
  const shown = board.trainees.filter(
    (trainee) => (!stage || trainee.stage === stage) && matchesSearch(searchableText(trainee.name), typed),
  );
  const openTrainee = ({ id }) => navigation.navigate("Trainee", { userId: id });
  const openAttempts = ({ id }, exercise) =>
    navigation.navigate("TraineeAttempts", { userId: id, exerciseId: exercise.id });

  if (board.trainees.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t("classroom.roster.emptyTitle")}
        message={t("classroom.board.emptyMessage")}
      />
    );
  }
  return (
    <>
      <Grid>
        {Object.entries(STAGE_LOOKS).map(([value, look]) => (
          <CountCard
            key={value}
            {...look}
            label={stateText(value)}
            count={board.trainees.filter((trainee) => trainee.stage === value).length}
            selected={stage === value}
            onPress={() => setStage(stage === value ? null : value)}
          />
        ))}
      </Grid>
      <MistakesCard mistakes={board.mistakes} classSize={board.trainees.length} />
      <Section
        title={t("classroom.tabs.roster")}
        action={<ExportButton compact title={board.batch.name} table={() => boardTable(board)} />}
      >
        <SearchBox label={t("classroom.board.search")} value={search} onChange={setSearch} />
        {shown.length === 0 && <EmptyState icon="magnify" title={t("classroom.board.noMatch")} />}
        {shown.length > 0 && isWide && (
          <BoardGrid exercises={board.exercises} trainees={shown} onTrainee={openTrainee} onCell={openAttempts} />
        )}
        {!isWide && (
          <Stack gap="sm">
            {shown.map((trainee) => (
              <TraineeRow key={trainee.id} trainee={trainee} onPress={() => openTrainee(trainee)} />
            ))}
          </Stack>
        )}
      </Section>
    </>
  );
}

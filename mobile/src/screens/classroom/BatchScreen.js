import { useTranslation } from "react-i18next";
import { Button, EmptyState, QueryState, Screen, Tabs } from "../../components";
import { useClassBoard } from "../../features/classroom/useClassBoard";
import { BoardTab } from "./BoardTab";
import { CourseTab } from "./CourseTab";
import { RosterTab } from "./RosterTab";
import { SetUpCard } from "./SetUpCard";

const TABS = { board: BoardTab, roster: RosterTab, course: CourseTab };

function Batch({ board, tab, onRefresh, navigation }) {
  const { t } = useTranslation();
  const shown = tab in TABS ? tab : board.trainees.some(({ isSetUp }) => isSetUp) ? "board" : "roster";
  const Tab = TABS[shown];
  return (
    <Screen
      title={board.batch.name}
      subtitle={t("classroom.batches.trainees", { count: board.trainees.length })}
      onRefresh={onRefresh}
    >
      <Tabs
        label={board.batch.name}
        options={Object.keys(TABS).map((value) => ({ value, label: t(`classroom.tabs.${value}`) }))}
        value={shown}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
      <SetUpCard board={board} onStart={() => navigation.setParams({ tab: shown })} />
      <Tab board={board} navigation={navigation} />
    </Screen>
  );
}

export function BatchScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useClassBoard(route.params.batchId);
  const missing = (
    <Screen>
      <EmptyState icon="google-classroom" title={t("classroom.batches.missing")}>
        <Button variant="secondary" label={t("classroom.batches.title")} onPress={() => navigation.popTo("Batches")} />
      </EmptyState>
    </Screen>
  );
  return (
    <QueryState query={query}>
      {(board) =>
        board ? (
          <Batch board={board} tab={route.params.tab} onRefresh={query.refresh} navigation={navigation} />
        ) : (
          missing
        )
      }
    </QueryState>
  );
}

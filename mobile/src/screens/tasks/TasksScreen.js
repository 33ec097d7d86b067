import { isSupervising, TASK_STATUSES } from "@cooperative-erp/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Caption, CountCard, Grid, Heading, List, Screen, Segmented, Stack, Title } from "../../components";
import { today } from "../../features/records";
import { useUser } from "../../features/session";
import { syncNow } from "../../features/sync";
import { useTasks } from "../../features/tasks/useTasks";
import { formatDay, valueText } from "../../i18n";
import { Desk } from "./Desk";
import { TaskRow } from "./TaskRow";

const COUNT_LOOKS = {
  pending: { tone: "warning", icon: "clock-outline" },
  in_progress: { tone: "info", icon: "progress-clock" },
  returned: { tone: "danger", icon: "undo-variant" },
  done: { tone: "success", icon: "check-circle-outline" },
};

/** Every role's home. Supervisors and admins also get their desk, and the whole block's tasks. */
export function TasksScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const supervises = isSupervising(user);
  const [whose, setWhose] = useState(supervises ? "block" : "mine");
  const [status, setStatus] = useState(null);
  const tasks = useTasks(whose === "mine" ? user.id : undefined);
  const rows = tasks.data?.rows.filter(({ task }) => !status || task.status === status);

  const header = (
    <>
      <Stack gap="none">
        <Title>{t("tasks.greeting", { name: user.name })}</Title>
        <Caption>{`${valueText(user.role)} · ${formatDay(today())}`}</Caption>
      </Stack>
      {supervises ? (
        <>
          <Desk />
          <Segmented
            label={t("tasks.title")}
            options={["block", "mine"].map((value) => ({ value, label: t(`tasks.whose.${value}`) }))}
            value={whose}
            onChange={setWhose}
          />
        </>
      ) : (
        <Heading>{t("tasks.whose.mine")}</Heading>
      )}
      <Grid minWidth={140} gap="sm">
        {TASK_STATUSES.map((each) => (
          <CountCard
            key={each}
            {...COUNT_LOOKS[each]}
            label={valueText(each)}
            count={tasks.data?.counts[each] ?? "–"}
            selected={each === status}
            onPress={() => setStatus(each === status ? null : each)}
          />
        ))}
      </Grid>
    </>
  );
  const empty = status
    ? {
        icon: "filter-outline",
        title: t("tasks.noneWithStatus", { status: valueText(status) }),
        actions: <Button variant="secondary" label={t("tasks.showAll")} onPress={() => setStatus(null)} />,
      }
    : {
        icon: "clipboard-check-outline",
        title: t("tasks.none"),
        message: t(supervises ? "tasks.noneAssigned" : "tasks.noneHint"),
        actions: !supervises && (
          <Button variant="secondary" label={t("tasks.toCbos")} onPress={() => navigation.navigate("Cbos")} />
        ),
      };
  return (
    <Screen scroll={false}>
      <List
        query={tasks}
        data={rows}
        keyOf={({ task }) => task.id}
        onRefresh={syncNow}
        header={header}
        empty={empty}
        renderItem={(row) => <TaskRow {...row} />}
      />
    </Screen>
  );
}

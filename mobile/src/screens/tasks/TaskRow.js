import { EXERCISES, isSupervising, isTaskOverdue } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { askToConfirm, Button, ListRow, Row, StatusChip, toast } from "../../components";
import { SyncMark, today } from "../../features/records";
import { useUser } from "../../features/session";
import { deleteTask, openTask, setTaskStatus } from "../../features/tasks/useTasks";
import { exerciseTitle } from "../../features/training/words";
import { formatDay } from "../../i18n";

export function TaskRow({ task, assignee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [isOwn, isDone] = [task.assignee_id === user.id, task.status === "done"];

  async function open() {
    const route = await openTask(task, user);
    if (route) navigation.navigate(...route);
    else toast.error(t("tasks.notOnDevice"));
  }
  async function remove() {
    const question = { title: t("tasks.deleteQuestion"), message: task.title, confirmLabel: t("common.delete") };
    if (await askToConfirm({ ...question, danger: true })) await deleteTask(task);
  }
  const action = (name, icon, onPress, variant = "ghost") => (
    <Button
      compact
      {...{ icon, variant, onPress }}
      label={t(`tasks.actions.${name}`)}
      accessibilityLabel={`${t(`tasks.actions.${name}`)}: ${task.title}`}
    />
  );
  const moveTo = (status) => () => setTaskStatus(task, status);
  const actions = (
    <>
      {!isDone && action("finish", "check", moveTo("done"), "secondary")}
      {isOwn && task.status === "pending" && !task.target_id && action("start", "play-outline", moveTo("in_progress"))}
      {isDone &&
        (isOwn
          ? action("reopen", "restore", moveTo("in_progress"))
          : action("return", "undo-variant", moveTo("returned")))}
      {isSupervising(user) && action("delete", "delete-outline", remove)}
    </>
  );
  return (
    <ListRow
      title={exerciseTitle(EXERCISES.find(({ id }) => id === task.target_id) ?? task)}
      subtitle={[assignee, task.due && t("tasks.due", { day: formatDay(task.due) })].filter(Boolean).join(" · ")}
      onPress={task.target_id ? () => open().catch(toast.error) : undefined}
      actions={isOwn && task.target_type === "exercise" ? undefined : actions}
    >
      <Row wrap gap="xs">
        <StatusChip status={task.status} />
        {isTaskOverdue(task, today()) && <StatusChip status="overdue" label={t("tasks.overdue")} />}
        <SyncMark table="tasks" id={task.id} />
      </Row>
    </ListRow>
  );
}

import { TasksScreen } from "../../screens/tasks/TasksScreen";

export const tasksRoutes = [
  {
    name: "Tasks",
    component: TasksScreen,
    titleKey: "tasks.title",
    path: "tasks",
    tab: { icon: "clipboard-list-outline", order: 1 },
  },
];

import { AssignScreen } from "../../screens/tasks/AssignScreen";
import { TasksScreen } from "../../screens/tasks/TasksScreen";

export const tasksRoutes = [
  {
    name: "Tasks",
    component: TasksScreen,
    titleKey: "tasks.title",
    path: "tasks",
    tab: { icon: "clipboard-list-outline", order: 1 },
  },
  {
    name: "Assign",
    component: AssignScreen,
    titleKey: "assign.title",
    path: "assign",
    roles: ["supervisor", "admin"],
    menu: { icon: "account-arrow-right-outline", order: 12 },
  },
];

import { ReportsScreen } from "../../screens/reports/ReportsScreen";

export const reportsRoutes = [
  {
    name: "Reports",
    component: ReportsScreen,
    titleKey: "reports.title",
    path: "reports",
    menu: { icon: "chart-bar", order: 40 },
  },
];

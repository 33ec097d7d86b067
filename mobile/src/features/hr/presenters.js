import { formatDay } from "../../i18n";
import { getSession } from "../session";

const isOwn = (row) => row.user_id === getSession().user.id;

const page = (row, params) => (isOwn(row) ? ["MyWork", params] : ["Employee", { userId: row.user_id, ...params }]);

/** Names a row by its table, its employee and `detail(row)`. */
const ofEmployee = (table, detail, route) => ({
  [table]: {
    async title(row, { view, t }) {
      const parts = [(await view.get("users", row.user_id))?.name, detail(row)];
      return `${t(`tables.${table}`)}: ${parts.filter(Boolean).join(", ")}`;
    },
    route,
  },
});

const quarterOf = (row) => row.quarter;
const quarterPage = (row) => page(row, { tab: "performance", quarter: row.quarter });

export const hrPresenters = {
  staff_posts: {
    title: (row, { t }) => `${t("tables.staff_posts")}: ${row.name}`,
    route: () => ["Staff", { tab: "posts" }],
  },
  ...ofEmployee(
    "staff_records",
    () => null,
    (row) => page(row, { tab: "profile" }),
  ),
  ...ofEmployee("kpis", (row) => `${row.name}, ${row.quarter}`, quarterPage),
  ...ofEmployee("appraisals", quarterOf, quarterPage),
  ...ofEmployee("appraisal_responses", quarterOf, quarterPage),
  ...ofEmployee(
    "duty_days",
    (row) => formatDay(row.date),
    (row) => page(row, { tab: "duty", month: row.date.slice(0, 7) }),
  ),
  ...ofEmployee(
    "leave_requests",
    (row) => formatDay(row.from),
    (row) => page(row, { tab: "leave" }),
  ),
};

import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { dayAsTyped } from "../values/index.js";
import { lifetimeProblem } from "./bookRules.js";
import { CUT_OFF_ASSETS, CUT_OFF_SOURCES, cutOffId, mayChangeCutOff } from "./cutOff.js";
import { linesField } from "./linesField.js";
import { partyProblem } from "./parties.js";

const { required } = field;

/** The first day on which the CBO itself recorded money, if any. */
async function firstEntryDay(view, home) {
  const [meetings, vouchers, loans] = await Promise.all(
    ["meetings", "vouchers", "loans"].map((table) => view.list(table, home)),
  );
  const days = [
    ...meetings.filter((meeting) => meeting.status === "submitted").map((meeting) => meeting.date),
    ...vouchers.map((voucher) => voucher.date),
    ...loans.filter((loan) => loan.borrower_type === "member" && !loan.running).map((loan) => loan.disbursed_on),
  ];
  return days.filter(Boolean).sort()[0];
}

/** An existing group's opening position. Its running loans are rows of `loans`; the balancing figure is computed. */
export const cutOffs = defineRecord({
  table: "cut_offs",
  scope: "cbo",
  fields: {
    cbo_id: required(field.id()),
    date: required(field.day()),
    ...Object.fromEntries([...CUT_OFF_ASSETS, ...CUT_OFF_SOURCES].map((account) => [account, field.paise()])),
    /** Each party's `savings`. */
    entries: linesField(),
  },
  // A member CBO's savings and its loans' dates depend on it.
  sharedDown: () => true,
  async check({ row, before, home, actor, today, view }) {
    const cbo = await view.get("cbos", home);
    if (!cbo) return [problem("MISSING_OWNER")];
    const firstDay = await firstEntryDay(view, home);
    return [
      row.id !== cutOffId(home) && problem("INVALID_VALUE", "id"),
      before && !(await mayChangeCutOff({ actor, home, view })) && problem("CUT_OFF_LOCKED"),
      lifetimeProblem({ cbo, day: row.date, today }),
      row.date > firstDay && problem("CUT_OFF_AFTER_ENTRIES", "date", { date: dayAsTyped(firstDay) }),
      await partyProblem({ cbo, row, before, view }),
    ];
  },
});

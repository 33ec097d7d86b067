// Savings, portfolio and attendance month by month, for one CBO or summed over several of one tier.
import { bookSeries } from "../books/buildBooks.js";
import { submittedMeetings } from "../books/journal.js";
import { isInSpan } from "../hr/quarters.js";
import { foldName, sortBy, sumBy } from "../values/index.js";

const BALANCES = ["savings", "outstanding", "at_risk"];
const COUNTS = ["present", "expected"];

/** For each of `months`: the balances at its end, and the attendance at its meetings. */
export function monthlyFigures(facts, months) {
  const meetings = submittedMeetings(facts.meetings);
  const monthEnds = months.map(({ to }) => to);
  return bookSeries(facts, monthEnds).map(({ balances, outstanding, at_risk }, index) => {
    const lines = meetings.filter(({ date }) => isInSpan(date, months[index])).flatMap(({ entries }) => entries);
    const present = lines.filter((line) => line.present).length;
    return { savings: balances.savings_held, outstanding, at_risk, present, expected: lines.length };
  });
}

const summed = (rows, names) => Object.fromEntries(names.map((name) => [name, sumBy(rows, (row) => row[name])]));

// Shares come from the sums, since an average of shares would give a small group the weight of a large one.
const withShares = (sums) => ({
  ...sums,
  par30: sums.outstanding === 0 ? null : sums.at_risk / sums.outstanding,
  attendance: sums.expected === 0 ? null : sums.present / sums.expected,
});

const together = (rows) => withShares(summed(rows, [...BALANCES, ...COUNTS]));

const overPeriod = (rows) => withShares({ ...rows.at(-1), ...summed(rows, COUNTS) });

/** `{ months, cbos, total }` from `{ cbo, figures }` for each CBO, where `figures` are its `monthlyFigures`. */
export function buildReport(parts, months) {
  const byMonth = months.map((_, index) => together(parts.map(({ figures }) => figures[index])));
  const cbos = parts.map(({ cbo: { id, name, village }, figures }) => ({ id, name, village, ...overPeriod(figures) }));
  return {
    months: byMonth.map((sums, index) => ({ month: months[index].month, ...sums })),
    cbos: sortBy(cbos, ({ name }) => foldName(name)),
    total: overPeriod(byMonth),
  };
}

import { bookDateProblem, modeField } from "../books/bookRules.js";
import { buildBooks } from "../books/buildBooks.js";
import { factsWith, loadBookFacts } from "../books/facts.js";
import { linesField } from "../books/linesField.js";
import { partyOf, partyProblem } from "../books/parties.js";
import { voucherFields } from "../books/vouchers.js";
import { defineRecord } from "../records/defineRecord.js";
import { field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { formatAmount } from "../values/index.js";
import { correctionProblem } from "./corrections.js";

const { required } = field;

const figureFields = {
  date: required(field.day()),
  place: field.text(),
  /** How the lines were paid, unless a line says otherwise. */
  mode: modeField(),
  /** What each party was expected to save. */
  saving_rate: field.paise(),
  entries: linesField(),
  vouchers: field.list(field.group(voucherFields), 100),
  cash_count: field.list(
    field.group({ value: required(field.positivePaise()), count: required(field.integer(0, 99_999)) }),
    20,
  ),
  decisions: field.text(4000),
};

const correction = field.group({
  reason: required(field.text(500)),
  by: required(field.id()),
  on: required(field.day()),
  earlier: required(field.group(figureFields)),
});

/** Nobody takes out more than is held for her, on that day or after later withdrawals. */
async function withdrawalProblems({ row, home, today, view }) {
  if (row.status !== "submitted" || !row.entries.some((line) => line.withdrawal > 0)) return [];
  const facts = factsWith(await loadBookFacts(view, home), "meetings", row);
  const savings = [row.date, today].map((day) => buildBooks(facts, day).savings);
  return row.entries.map((line, index) => {
    const left = Math.min(...savings.map((held) => held.get(partyOf(line)) ?? 0));
    const max = line.withdrawal > 0 && left < 0 && formatAmount(Math.max(0, line.withdrawal + left));
    return max && problem("WITHDRAWAL_TOO_LARGE", `entries[${index}].withdrawal`, { max });
  });
}

// A line that a correction removed still counts: the member CBO's phone must hear that it is gone.
const everNamed = (meeting, cboId) =>
  [meeting, ...(meeting.corrections ?? []).map(({ earlier }) => earlier)].some(({ entries }) =>
    entries?.some((line) => line.child_cbo_id === cboId),
  );

/** One record with its lines, so that it is saved, synced and in conflict as a whole. */
export const meetings = defineRecord({
  table: "meetings",
  scope: "cbo",
  fields: {
    cbo_id: required(field.id()),
    type: required(field.oneOf(["SHG", "VO", "CLF"])),
    status: required(field.oneOf(["draft", "submitted"])).default("draft"),
    ...figureFields,
    /** The approved loans to pay out on submitting. The payout itself is then a fact of the loan. */
    payouts: field.list(field.group({ loan_id: required(field.id()), mode: modeField() }), 100),
    resolution_doc_id: field.id(),
    /** The day on which it was first submitted. */
    entered_on: field.day(),
    corrections: field.list(correction, 50),
  },
  sharedDown: everNamed,
  async check(context) {
    const { row, home, today, view } = context;
    const cbo = await view.get("cbos", home);
    if (!cbo) return [problem("MISSING_OWNER")];
    return [
      row.type !== cbo.type && problem("MEETING_TYPE_DIFFERS", "type"),
      await bookDateProblem({ cbo, day: row.date, today, view }),
      await partyProblem({ cbo, ...context }),
      await correctionProblem(context),
      ...(await withdrawalProblems(context)),
    ];
  },
  mayDelete: ({ row }) => row.status === "draft" && !row.corrections?.length,
});

import { MAX_TERM_MONTHS, rateField } from "../admin/admin.tables.js";
import { modeField } from "../books/bookRules.js";
import { voucherFields } from "../books/vouchers.js";
import { CBO_TYPES } from "../profiles/federation.js";
import { SHG_MAX_MEMBERS } from "../profiles/membership.js";
import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { coded, field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { supervisors } from "../records/roles.js";
import { OPENING_BALANCES } from "./exercises/custom.js";
import { LINE_AMOUNTS } from "./parts/meeting.js";

const { required } = field;
const MAX_LOANS_EACH = 10;
const MAX_DAYS = 3650;

const amounts = (names) => Object.fromEntries(names.map((name) => [name, field.paise()]));

const runningLoan = field.group({
  outstanding: required(field.positivePaise()),
  rate_pct: required(rateField()),
  instalment: required(field.positivePaise()),
  interest_due: field.paise(),
  due_in_days: required(field.integer(-MAX_DAYS, MAX_DAYS)),
});

const payout = field.group({
  amount: required(field.positivePaise()),
  rate_pct: required(rateField()),
  term_months: required(field.integer(1, MAX_TERM_MONTHS)),
  mode: modeField(),
});

const line = field.group({
  present: field.flag(),
  mode: modeField(),
  ...amounts(["held", ...LINE_AMOUNTS]),
  loans: field.list(runningLoan, MAX_LOANS_EACH),
  payouts: field.list(payout, MAX_LOANS_EACH),
});

const keyFields = {
  type: required(field.oneOf(CBO_TYPES)),
  mode: modeField(),
  savings_amount: field.paise(),
  opening: field.group(amounts(OPENING_BALANCES)),
  lines: required(field.list(line, SHG_MAX_MEMBERS)).min(1, coded("REQUIRED")),
  vouchers: field.list(field.group(voucherFields), 100),
};

/** Made by `exerciseFromMeeting`. Its key never changes, since marks already given stand on it. */
export const customExercises = defineRecord({
  table: "custom_exercises",
  scope: "block",
  fields: {
    title: required(field.text()),
    lesson: field.text(4000),
    retired: field.flag().default(false),
    ...keyFields,
  },
  mayWrite: supervisors,
  check: ({ row, before }) => [
    before && changedFields(before, row, Object.keys(keyFields)).length > 0 && problem("KEY_IS_FIXED"),
  ],
  survivesReset: true,
});

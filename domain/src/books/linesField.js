import { array } from "yup";
import { coded, field, isPaise } from "../records/fields.js";
import { isId } from "../values/index.js";
import { MONEY_MODES } from "./bookRules.js";

/** Several times the largest federation's membership. */
const MAX_LINES = 500;

const nameField = field.text();
const AMOUNT = ["AMOUNT_UNREADABLE", isPaise];
const ID = ["INVALID_VALUE", isId];

/** What a line may hold. `id` and `meeting_id` are accepted from outside programs, and mean nothing here. */
const CELLS = new Map(
  Object.entries({
    id: ID,
    meeting_id: ID,
    member_id: ID,
    child_cbo_id: ID,
    present: ["INVALID_VALUE", (value) => typeof value === "boolean"],
    representative: ["INVALID_VALUE", (value) => nameField.isValidSync(value, { strict: true })],
    savings: AMOUNT,
    repayment: AMOUNT,
    fine: AMOUNT,
    withdrawal: AMOUNT,
    mode: ["INVALID_VALUE", (value) => MONEY_MODES.includes(value)],
  }),
);
const UNKNOWN_CELL = ["INVALID_VALUE", () => false];

// One plain loop, because a yup object for each line would take most of the time of a push.
function checkLines(lines, { path, createError }) {
  for (const [index, line] of lines.entries()) {
    const fail = (code, name) => createError({ path: `${path}[${index}].${name}`, message: coded(code) });
    if (Boolean(line?.member_id) === Boolean(line?.child_cbo_id)) return fail("LINE_OF_STRANGER", "member_id");
    for (const [name, value] of Object.entries(line)) {
      const [code, accepts] = CELLS.get(name) ?? UNKNOWN_CELL;
      if (value != null && !accepts(value)) return fail(code, name);
    }
  }
  return true;
}

/** A list with a line for each party. An absent amount is zero. */
export const linesField = () =>
  array()
    .nullable()
    .default(() => [])
    .typeError(coded("INVALID_VALUE"))
    .max(MAX_LINES, coded("TOO_MANY", { max: MAX_LINES }))
    .test({ name: "lines", skipAbsent: true, test: checkLines });

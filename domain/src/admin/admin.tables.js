import { defineRecord } from "../records/defineRecord.js";
import { coded, field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { admins, nobody, ROLES } from "../records/roles.js";
import { foldName } from "../values/index.js";

const { required } = field;

/** From the widest to the narrowest; each lies within one of the level before it. */
export const PLACE_LEVELS = ["state", "district", "block", "panchayat", "village"];

export const MAX_TERM_MONTHS = 360;

/** A yearly rate in percent, to four decimals. */
export const rateField = () => field.decimal(0, 100).test("decimals", coded("RATE_TOO_PRECISE"), hasFourDecimals);
const hasFourDecimals = (rate) => typeof rate !== "number" || Number(rate.toFixed(4)) === rate;

/** The block's people, as the server publishes them. Phone numbers stay with the accounts. */
const users = defineRecord({
  table: "users",
  scope: "block",
  fields: { name: required(field.text()), role: required(field.oneOf(ROLES)), active: required(field.flag()) },
  mayWrite: nobody,
  survivesReset: true,
});

/** One row, whose id is the block's. */
const blockSettings = defineRecord({
  table: "block_settings",
  scope: "block",
  fields: { allow_real_ids: field.flag().default(false) },
  mayWrite: admins,
  survivesReset: true,
});

/** A place at the block level has the id of the block that users belong to. */
const places = defineRecord({
  table: "places",
  scope: "global",
  fields: {
    level: required(field.oneOf(PLACE_LEVELS)),
    name: required(field.text()),
    parent_id: field.id(),
    retired: field.flag().default(false),
  },
  mayWrite: nobody,
});

const loanProducts = defineRecord({
  table: "loan_products",
  scope: "global",
  fields: {
    name: required(field.text()),
    rate_pct: required(rateField()),
    max_amount: required(field.positivePaise()),
    max_term_months: required(field.integer(1, MAX_TERM_MONTHS)),
    retired: field.flag().default(false),
  },
  mayWrite: admins,
  async check({ row, view }) {
    const isNamesake = (other) => other.id !== row.id && !other.retired && foldName(other.name) === foldName(row.name);
    return [!row.retired && (await view.list("loan_products")).some(isNamesake) && problem("NAME_TAKEN", "name")];
  },
});

export const adminTables = [users, blockSettings, places, loanProducts];

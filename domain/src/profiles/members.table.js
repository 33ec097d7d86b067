import { hasOpenLoans, hasTransactions } from "../books/dealings.js";
import { identityCheckProblems, MAX_KYC_ATTEMPTS } from "../identity/kyc.js";
import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { coded, field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { anyone } from "../records/roles.js";
import { parseIdNumber } from "../values/index.js";
import { loadLineage } from "./federation.js";
import { birthYearOf, GENDERS, SHG_MAX_MEMBERS } from "./membership.js";

const { required } = field;

export const KYC_STATUSES = ["none", "matched", "partial", "failed", "unverified"];

/** What a supervisor approves of a member. Identity checks, photos and consent need no new review. */
const profileFields = {
  name: required(field.text()),
  /** Her father's or husband's name, which tells namesakes apart. */
  relative_name: field.text(),
  gender: required(field.oneOf(GENDERS)).default("female"),
  dob: field.day(),
  /** In place of `dob`, for the many who know only the year. */
  birth_year: field.integer(1900, 2099),
  phone: field.phone(),
  id_number_hash: field.text(128).test("hashed", coded("ID_NOT_HASHED"), (value) => !parseIdNumber(value)),
  id_last4: field.text().matches(/^(\d{4})?$/, coded("INVALID_VALUE")),
  joined_on: field.day(),
  left_on: field.day(),
};

export const MEMBER_PROFILE_FIELDS = Object.keys(profileFields);

/** The posts, past and present, that point at a member in her SHG and the federations above it. */
export async function loadPostsOf(view, member) {
  const posts = [];
  for (const cboId of await loadLineage(view, member.cbo_id)) posts.push(...(await view.list("office_bearers", cboId)));
  return posts.filter((bearer) => bearer.member_id === member.id);
}

function dateProblems({ row, before, today }, cbo) {
  const joinedOn = row.joined_on ?? cbo.formation_date;
  const hasNewDates = changedFields(before, row, ["joined_on", "left_on"]).length > 0;
  return [
    (row.dob > today || birthYearOf(row) > Number(today.slice(0, 4))) && problem("DATE_IN_FUTURE", "dob"),
    row.joined_on > today && problem("DATE_IN_FUTURE", "joined_on"),
    row.left_on > today && problem("DATE_IN_FUTURE", "left_on"),
    hasNewDates && joinedOn < cbo.formation_date && problem("EARLIER_THAN_FORMATION", "joined_on"),
    hasNewDates && row.left_on < joinedOn && problem("LEFT_BEFORE_JOINING", "left_on"),
  ];
}

async function rollProblems({ row, before, view }) {
  const takesASeat = !row.left_on && (!before || Boolean(before.left_on));
  const hasNewId = Boolean(row.id_number_hash) && row.id_number_hash !== before?.id_number_hash;
  if (!takesASeat && !hasNewId) return [];
  const others = (await view.list("members", row.cbo_id)).filter((member) => member.id !== row.id);
  const sameId = hasNewId && others.find((member) => member.id_number_hash === row.id_number_hash);
  return [
    takesASeat &&
      others.filter((member) => !member.left_on).length >= SHG_MAX_MEMBERS &&
      problem("MEMBER_LIMIT", undefined, { max: SHG_MAX_MEMBERS }),
    sameId && problem("ID_ALREADY_IN_SHG", "id_number", { name: sameId.name }),
  ];
}

const leavingProblem = async ({ row, before, view, today }) =>
  row.left_on &&
  before &&
  !before.left_on &&
  (await hasOpenLoans(view, row, today)) &&
  problem("MEMBER_OWES", "left_on");

export const members = defineRecord({
  table: "members",
  scope: "cbo",
  fields: {
    cbo_id: required(field.id()),
    ...profileFields,
    /** Her place in the SHG's register, which is the order of every list of members. */
    serial: field.integer(1, 100_000),
    photo_doc_id: field.id(),
    storage_consent: field.flag().default(false),
    kyc_status: field.oneOf(KYC_STATUSES).default("none"),
    kyc_attempts: field.integer(0, MAX_KYC_ATTEMPTS).default(0),
    kyc_consent_on: field.day(),
    face_score: field.decimal(0, 1),
    face_pass: field.flag(),
  },
  mayDelete: anyone,
  sharedUp: anyone,
  async check(context) {
    const cbo = await context.view.get("cbos", context.row.cbo_id);
    if (!cbo) return [problem("MISSING_OWNER")];
    if (cbo.type !== "SHG") return [problem("MEMBERS_JOIN_SHGS")];
    return [
      ...dateProblems(context, cbo),
      ...identityCheckProblems(context),
      ...(await rollProblems(context)),
      await leavingProblem(context),
    ];
  },
  checkDelete: async ({ row, view }) => [
    (await hasTransactions(view, row))
      ? problem("MEMBER_HAS_TRANSACTIONS")
      : (await loadPostsOf(view, row)).length > 0 && problem("MEMBER_HAS_POSTS"),
  ],
});

import { changedFields } from "../records/changedFields.js";
import { defineRecord } from "../records/defineRecord.js";
import { coded, field } from "../records/fields.js";
import { problem } from "../records/problem.js";
import { anyone, isSupervising, nobody, supervisors } from "../records/roles.js";
import { isPastRestoring, RESTORE_DAYS } from "./bin.js";
import { fileProblem } from "./checkFile.js";
import { DOCUMENT_KINDS, OWNER_TABLES, PROOF_TYPES } from "./kinds.js";

const { required } = field;

/** The CBO that a document's owner is or belongs to; undefined if the owner is not known. */
export async function cboIdOfOwner({ owner_type, owner_id }, view) {
  const owner = await view.get(OWNER_TABLES[owner_type], owner_id);
  return owner_type === "cbo" ? owner?.id : owner?.cbo_id;
}

const fileFields = {
  owner_type: required(field.oneOf(Object.keys(OWNER_TABLES))),
  owner_id: required(field.id()),
  kind: required(field.oneOf(Object.keys(DOCUMENT_KINDS))),
  mime: required(field.text()),
  size_bytes: required(field.integer(0, Number.MAX_SAFE_INTEGER)),
  sha256: field.text(64).matches(/^[0-9a-f]{64}$/, { message: coded("INVALID_VALUE") }),
};

// A row stands for one file for good. A replacement is a new row that names the one before it.
const FIXED = [...Object.keys(fileFields), "replaces_id", "proof_type"];
const DETAILS = ["title", "expires_on"];

const isSameSubject = (one, other) => changedFields(one, other, ["owner_type", "owner_id", "kind"]).length === 0;

async function checkNew({ row, home, actor, view }) {
  const [earlier, file] = await Promise.all([
    row.replaces_id && view.get("documents", row.replaces_id),
    view.get("document_files", row.id),
  ]);
  const replacesWrongly = row.replaces_id === row.id || (earlier && !isSameSubject(earlier, row));
  return [
    (await cboIdOfOwner(row, view)) !== home && problem("MISSING_OWNER", "owner_id"),
    !DOCUMENT_KINDS[row.kind].owners.includes(row.owner_type) && problem("DOCUMENT_WRONG_OWNER", "kind"),
    row.proof_type && !PROOF_TYPES[row.kind]?.includes(row.proof_type) && problem("PROOF_TYPE_UNFIT", "proof_type"),
    fileProblem(row),
    replacesWrongly && problem("DOCUMENT_REPLACES_OTHER"),
    file &&
      (!isSameSubject(file, row) || file.mime !== row.mime || file.sha256 !== (row.sha256 ?? file.sha256)) &&
      problem("DOCUMENT_FIXED"),
    file?.deleted_on && !isSupervising(actor) && problem("FORBIDDEN"),
  ];
}

function checkEdit({ row, before, actor, today }) {
  const changed = (names) => changedFields(before, row, names).length > 0;
  const touchesBin = before.deleted_on && changed(["deleted_on"]);
  const touchesReview = changed(["return_reason"]) || (before.status === "verified" && changed(DETAILS));
  return [
    changed(FIXED) && problem("DOCUMENT_FIXED"),
    (touchesBin || touchesReview) && !isSupervising(actor) && problem("FORBIDDEN"),
    isPastRestoring(before, today) && problem("RESTORE_TOO_LATE", undefined, { days: RESTORE_DAYS }),
  ];
}

const REVIEWS = { unchecked: supervisors, verified: supervisors, returned: supervisors };

const documents = defineRecord({
  table: "documents",
  scope: "cbo",
  home: (row, view) => row.cbo_id ?? (row.owner_type === "cbo" ? row.owner_id : cboIdOfOwner(row, view)),
  fields: {
    ...fileFields,
    cbo_id: field.id(),
    title: field.text(),
    page_count: field.integer(1, 100_000),
    proof_type: field.oneOf(PROOF_TYPES.address_proof),
    expires_on: field.day(),
    replaces_id: field.id(),
    added_at: field.instant(),
    status: field.oneOf(Object.keys(REVIEWS)).default("unchecked"),
    return_reason: field.text(500),
    deleted_on: field.day(),
    // An outside program's own notes on its upload. The app goes by `document_files`.
    remote_key: field.text(200),
    upload_status: field.oneOf(["pending", "uploaded", "failed"]),
  },
  moves: { new: { ...REVIEWS, unchecked: anyone }, unchecked: REVIEWS, verified: REVIEWS, returned: REVIEWS },
  mayDelete: anyone,
  async check(context) {
    const { row, before } = context;
    return [
      ...(before ? checkEdit(context) : await checkNew(context)),
      row.status === "returned" && !row.return_reason?.trim() && problem("REQUIRED", "return_reason"),
    ];
  },
});

/**
 * The server's receipt for the bytes that it holds, under the document's id. It is a row of its own so that an
 * upload never raises the document's version, which would put an edit made meanwhile in conflict.
 */
const documentFiles = defineRecord({
  table: "document_files",
  scope: "cbo",
  fields: {
    ...fileFields,
    cbo_id: required(field.id()),
    remote_key: required(field.text(200)),
    deleted_on: field.day(),
  },
  mayWrite: nobody,
});

/** Who looked at an identity document. Entries are only ever added. */
const documentViews = defineRecord({
  table: "document_views",
  scope: "cbo",
  fields: {
    cbo_id: required(field.id()),
    document_id: required(field.id()),
    user_id: required(field.id()),
    action: required(field.oneOf(["opened", "downloaded", "exported"])),
    at: required(field.instant()),
  },
  mayWrite: ({ row, before, actor }) => !before && row.user_id === actor.id,
  mayRead: ({ row, actor }) => isSupervising(actor) || row.user_id === actor.id,
});

export const documentTables = [documents, documentFiles, documentViews];

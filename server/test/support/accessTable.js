// Who may call each route. A route that is not listed here fails the access test.
import { newId, practiceIdNumber } from "@cooperative-erp/domain";
import { aResolution, uploadForm } from "./rows.js";

// `owner` is the trainee who made the CBO; `outsider` supervises another block.
const ADMIN = ["admin"];
const STAFF = [...ADMIN, "supervisor"];
const HOLDERS = [...STAFF, "owner"];
// These answer about the caller's own block, so an outsider is let in and must learn nothing of this one.
const ANY_STAFF = [...STAFF, "outsider"];
const SIGNED_IN = [...HOLDERS, "classmate", "outsider"];
export const EVERYONE = [...SIGNED_IN, "signedOut"];

const CONFIRM = { confirm: true };

/** `{ "METHOD /pattern": [who may, { path parameters, query, body }] }` */
export const accessTable = ({ cbo, document, file, ownerId, spareId, leaverId, blockId, batchId, moduleId }) => ({
  "GET /health": [EVERYONE],
  "GET /join": [EVERYONE],
  "GET /join/classroom.crt": [EVERYONE],
  "POST /auth/otp/request": [EVERYONE, { body: { phone: "7000000000" } }],
  "POST /auth/otp/verify": [EVERYONE, { body: { phone: "7000000000", code: "000000" } }],
  "GET /auth/session": [SIGNED_IN],
  "GET /auth/codes": [ANY_STAFF],
  "POST /auth/slips": [STAFF, { body: { user_ids: [ownerId] } }],
  "GET /users": [ANY_STAFF],
  "POST /users": [ADMIN, { body: { name: "Meena", phone: "7000000002", role: "trainee" } }],
  "PATCH /users/:id": [ADMIN, { id: spareId, body: { name: "Meera" } }],
  "POST /places": [ADMIN, { body: { name: "New State" } }],
  "PATCH /places/:id": [ADMIN, { id: blockId, body: { name: "Renamed Block" } }],
  "POST /places/import": [ADMIN, { body: { paths: [["Imported State"]] } }],

  "POST /sync/push": [SIGNED_IN, { body: { epoch: 1, ops: [] } }],
  "GET /sync/pull": [SIGNED_IN],
  "POST /sync/pull": [SIGNED_IN, { body: { since: 0 } }],
  "GET /records/:table/:id/history": [HOLDERS, { table: "cbos", id: cbo.id }],
  "GET /cbos/assigned": [SIGNED_IN],
  "GET /cbos/:id/bundle": [HOLDERS, { id: cbo.id }],
  "GET /cbos/:id/books": [HOLDERS, { id: cbo.id }],
  "GET /cbos/:id/duplicates": [HOLDERS, { id: cbo.id }],

  "POST /documents": [HOLDERS, { body: uploadForm(aResolution(cbo), file) }],
  "GET /documents/:remote_key": [HOLDERS, { remote_key: document.remote_key }],
  "GET /document-gaps": [ANY_STAFF],

  "POST /ekyc/verify": [SIGNED_IN, { body: { id_number: practiceIdNumber(0), consent: true } }],
  "POST /stand-in/ekyc": [EVERYONE, { body: { statuses: [] } }],

  "GET /reviews": [ANY_STAFF],
  "GET /reviews/:id": [STAFF, { id: cbo.id }],
  "POST /reviews/:id": [STAFF, { id: cbo.id, body: { status: "approved", seen: newId() } }],
  "GET /assignments": [ANY_STAFF],
  "POST /assignments": [STAFF, { body: { user_ids: [spareId], cbo_ids: [cbo.id] } }],
  "POST /assignments/withdraw": [STAFF, { body: { user_id: spareId, cbo_id: cbo.id } }],

  "GET /reports": [ANY_STAFF, { query: { from: "2026-01-01", to: "2026-12-31" } }],

  "GET /capacity/needs": [ANY_STAFF],
  "GET /capacity/calendar": [ANY_STAFF, { query: { month: "2026-04" } }],
  "GET /capacity/coverage": [ANY_STAFF],
  "POST /capacity/schedule": [STAFF, { body: { module_id: moduleId, due: "2099-01-01", cbo_ids: [cbo.id] } }],
  "GET /staff/workloads": [SIGNED_IN],
  "GET /staff/:id/measures": [HOLDERS, { id: ownerId, query: { quarter: "2026-27 Q1" } }],
  "POST /staff/:id/handover": [STAFF, { id: leaverId, body: { successor_id: spareId } }],

  "GET /classroom": [ANY_STAFF],
  "GET /trainees": [ANY_STAFF],
  "POST /batches/:id/trainees": [
    STAFF,
    { id: batchId, body: { trainees: [{ name: "Asha", phone: "7000000001" }], preview: true } },
  ],
  "POST /trainees/:id/practice-set": [STAFF, { id: spareId }],
  "POST /trainees/:id/reset": [STAFF, { id: spareId, body: CONFIRM }],
  "DELETE /trainees/:id/seat": [ANY_STAFF, { id: spareId }],

  // Last, since a reset takes away what the rest look at.
  "GET /blocks/:id/reset": [ADMIN, { id: blockId }],
  "POST /blocks/:id/reset": [ADMIN, { id: blockId, body: CONFIRM }],
  "POST /blocks/:id/reset/undo": [ADMIN, { id: blockId, body: CONFIRM }],
});

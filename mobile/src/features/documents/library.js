// Finds documents for the lists. An entry is `{ document, owner, cbo, onServer }`.
import {
  foldName,
  indexById,
  isExpired,
  isPastRestoring,
  latestVersions,
  loadDocuments,
  OWNER_TABLES,
  sortBy,
} from "@cooperative-erp/domain";
import { today } from "../records";
import { documentName, kindName, ownerName } from "./words";

export const addedAt = (document) => document.added_at ?? document.updated_at;

export async function toEntries(view, documents) {
  const idsOf = (rows) => rows.map((row) => row.id);
  const owners = new Map();
  for (const [type, table] of Object.entries(OWNER_TABLES)) {
    const ids = documents.filter((document) => document.owner_type === type).map((document) => document.owner_id);
    for (const owner of await view.getMany(table, ids)) owners.set(owner.id, owner);
  }
  const cboIdOf = ({ cbo_id, owner_id }) => cbo_id ?? owners.get(owner_id)?.cbo_id ?? owner_id;
  const cbos = indexById(await view.getMany("cbos", documents.map(cboIdOf)));
  const onServer = new Set(idsOf(await view.getMany("document_files", idsOf(documents))));
  return documents.map((document) => ({
    document: document.cbo_id ? document : { ...document, cbo_id: cboIdOf(document) },
    owner: owners.get(document.owner_id),
    cbo: cbos.get(cboIdOf(document)),
    onServer: onServer.has(document.id),
  }));
}

/** The choices of the "Show" filter. */
export const SHOWS = {
  all: () => true,
  unsent: () => true,
  unchecked: (document) => document.status === "unchecked",
  returned: (document) => document.status === "returned",
  expired: isExpired,
  deleted: (document, day) => !isPastRestoring(document, day),
};

function matcherOf(search) {
  const words = foldName(search).split(" ");
  return ({ document, owner, cbo }) => {
    const names = [documentName(document), kindName(document.kind), ownerName(document.owner_type, owner), cbo?.name];
    const text = foldName(names.join(" "));
    return words.every((word) => text.includes(word));
  };
}

/** The newest `limit` entries that pass the filters, with their `total`. Owners are read only for what is shown. */
export async function findEntries(view, filters, { limit = Infinity, rowsOnly = false } = {}) {
  const { cboId, ownerType, ownerId, kind, show = "all", search } = filters;
  const day = today();
  const passes = (document) =>
    Boolean(document.deleted_on) === (show === "deleted") &&
    (!ownerType || document.owner_type === ownerType) &&
    (!ownerId || document.owner_id === ownerId) &&
    (!kind || document.kind === kind) &&
    SHOWS[show](document, day);
  const all = await (rowsOnly ? view.list("documents", cboId) : loadDocuments(view, cboId));
  const chosen = latestVersions(all).filter(passes);
  const documents = sortBy(chosen, (document) => -addedAt(document));
  if (!search && show !== "unsent") {
    return { total: documents.length, entries: await toEntries(view, documents.slice(0, limit)) };
  }
  const entries = (await toEntries(view, documents))
    .filter((entry) => show !== "unsent" || !entry.onServer)
    .filter(matcherOf(search));
  return { total: entries.length, entries: entries.slice(0, limit) };
}

export const loadHeldCbos = async (view) =>
  sortBy(await view.getMany("cbos", await view.heldCboIds()), (cbo) => foldName(cbo.name));

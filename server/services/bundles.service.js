// A CBO's rows as one download, compressed once and kept until one of them changes.
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { anyone, packShelves, sortBy, TABLES } from "@cooperative-erp/domain";
import { latestStampOf, listFrom, measureHomes } from "../repos/records.repo.js";
import { STAMPS_PER_MILLISECOND } from "./changeSet.service.js";
import { writeCursor } from "./cursor.service.js";
import { homesFor, isShown, reachOf, sourcesOf } from "./reach.service.js";
import { changeOf, rowOf } from "./recordFormat.service.js";

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const DIFFERS_BY_READER = TABLES.some(({ scope, mayRead }) => scope === "cbo" && mayRead !== anyone);

async function build(ctx, scope, cboId, homes) {
  const { actor, block } = scope;
  const records = await listFrom(ctx.db, block.id, sourcesOf(homes));
  const latest = records.reduce((stamp, record) => Math.max(stamp, record.stamp), 0);
  const shown = records.filter((record) => !record.deleted && isShown(record, { actor, homes }));
  const data = {
    cbo_id: cboId,
    since: writeCursor(scope, { global: 0, from: latest }),
    epoch: block.epoch,
    history: block.history,
    shelves: packShelves(sortBy(shown, (record) => record.stamp).map(changeOf)),
  };
  const gzipped = await gzip(JSON.stringify({ ok: true, data }));
  const etag = `"${createHash("sha256").update(gzipped).digest("base64url").slice(0, 22)}"`;
  return { gzipped, etag, latest, plain: () => gunzip(gzipped) };
}

/** Gives `{ gzipped, plain(), etag }` for a CBO that `scope` reaches. */
export async function bundleOf(ctx, scope, cboId) {
  const { actor, block } = scope;
  const reach = await reachOf(ctx, scope);
  const homes = homesFor(reach, [reach.cbos.get(cboId)]);
  const key = [block.history, block.epoch, actor.role, DIFFERS_BY_READER && actor.id, ...homes.keys()].join();
  const cached = ctx.bundles.get(key);
  const isCurrent =
    cached &&
    (cached.checkedAt === block.stamp || cached.latest === (await latestStampOf(ctx.db, block.id, sourcesOf(homes))));
  const bundle = { ...(isCurrent ? cached : await build(ctx, scope, cboId, homes)), checkedAt: block.stamp };
  ctx.bundles.set(key, bundle);
  return bundle;
}

/** The CBOs that she may download. `last_synced_at` is when a change to one last reached the server. */
export async function listAssigned(ctx, scope) {
  const reach = await reachOf(ctx, scope);
  const cbos = [...reach.cbos.values()].filter(reach.reaches).map(rowOf);
  const ids = cbos.map((cbo) => cbo.id);
  const measures = new Map((await measureHomes(ctx.db, scope.block.id, ids)).map((row) => [row.home, row]));
  return sortBy(cbos, (cbo) => cbo.name).map(({ id, name, type, status, village, parent_id, practice_owner_id }) => {
    const { bytes = 0, stamp = 0 } = measures.get(id) ?? {};
    const last_synced_at = new Date(stamp / STAMPS_PER_MILLISECOND).toISOString();
    return { id, name, type, status, village, parent_id, practice_owner_id, size_bytes: Number(bytes), last_synced_at };
  });
}

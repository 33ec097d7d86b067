// Empties the bin after its 30 days, and deletes the bytes that no document uses.
import { loadDocuments, oneAtATime, purgeableIds } from "@cooperative-erp/domain";
import { listBlockIds } from "../repos/blocks.repo.js";
import { listRecords } from "../repos/records.repo.js";
import { describeFault } from "../utils/describeFault.js";
import { writeRecords } from "./records.service.js";
import { readView } from "./view.service.js";

const EVERY_MS = 6 * 60 * 60 * 1000;

async function emptyBin(tx) {
  for (const id of purgeableIds(await loadDocuments(tx.view), tx.today)) {
    await tx.remove("documents", id);
    await tx.remove("document_files", id);
  }
}

/**
 * Runs under the block's lock, as an upload does, so that a file cannot be deleted just as it gains a receipt.
 * It takes only what a deleted receipt names: a start on the wrong or an older database must cost no files.
 */
async function deleteUnused(ctx, { block, transaction }) {
  const folder = [block.id, block.epoch];
  const receipts = await listRecords(ctx.db, block.id, "document_files", undefined, transaction);
  const checksums = (records) => new Set(records.map((record) => JSON.parse(record.payload).sha256));
  const [known, used] = [checksums(receipts), checksums(receipts.filter(({ deleted }) => !deleted))];
  for (const name of await ctx.files.list(folder)) {
    if (known.has(name) && !used.has(name)) await ctx.files.remove([...folder, name]);
  }
}

async function tidyBlock(ctx, blockId) {
  const isDue = purgeableIds(await loadDocuments(readView(ctx, { blockId })), ctx.today()).length > 0;
  // Two transactions: bytes may go only once the removal of their receipts is committed.
  if (isDue) await writeRecords(ctx, { blockId }, emptyBin);
  if ((await ctx.files.list([blockId])).length > 0) await writeRecords(ctx, { blockId }, (tx) => deleteUnused(ctx, tx));
}

/** Tidies every block now and four times a day. A round that fails is logged, and the next one makes up for it. */
export function startFileChores(ctx) {
  const inTurn = oneAtATime();
  const run = (chore) =>
    inTurn(chore).catch((error) => ctx.config.log(`Tidying files failed: ${describeFault(error)}`));
  const tidyAll = () =>
    run(async () => {
      await ctx.files.clearAbandoned();
      for (const blockId of await listBlockIds(ctx.db)) await tidyBlock(ctx, blockId);
    });
  const timer = setInterval(tidyAll, EVERY_MS).unref();
  tidyAll();
  return {
    tidy: (blockId) => run(() => tidyBlock(ctx, blockId)),
    stop() {
      clearInterval(timer);
      return run(async () => {});
    },
  };
}

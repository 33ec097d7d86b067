import { LRUCache } from "lru-cache";
import { listTraineeSyncs, putLastSync } from "../repos/lastSyncs.repo.js";

// The board shows minutes, so most pulls need no write.
const lately = new LRUCache({ max: 10_000, ttl: 60_000 });

/** Notes when a trainee synced, for the class board. */
export async function noteSync(ctx, { user, block }) {
  const key = `${block.history}/${user.id}`;
  if (user.role !== "trainee" || lately.has(key)) return;
  lately.set(key, true);
  const row = { user_id: user.id, synced_at: ctx.config.now() };
  // A full disk must not stop her from fetching.
  await ctx.db.transact((transaction) => putLastSync(ctx.db, row, transaction)).catch(() => {});
}

export const listTrainees = (ctx, blockId) => listTraineeSyncs(ctx.db, blockId);

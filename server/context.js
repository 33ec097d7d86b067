// What the services of one running server share. Routes get it as `req.ctx`, and services take it first.
import { join } from "node:path";
import { dayAt } from "@cooperative-erp/domain";
import { LRUCache } from "lru-cache";
import { DEFAULTS } from "./config/config.js";
import { openDatabase } from "./config/database.js";
import { migrate } from "./config/migrate.js";
import { loadKeys } from "./config/secret.js";
import { diskFiles } from "./repos/diskFiles.repo.js";
import { memoryFiles } from "./repos/memoryFiles.repo.js";

const BUNDLE_CACHE_BYTES = 64 * 1024 * 1024;
const CACHED_BLOCKS = 100;
const CACHED_REPORT_MONTHS = 300_000;

export async function openContext(options) {
  const config = { ...DEFAULTS, ...options };
  const keys = await loadKeys(config.dataDir);
  const db = await openDatabase(config);
  await migrate(db).catch(async (error) => {
    await db.close();
    throw error;
  });
  return {
    config,
    keys,
    db,
    files: config.dataDir ? diskFiles(join(config.dataDir, "documents")) : memoryFiles(),
    today: () => dayAt(config.now(), config.utcOffsetMinutes),
    waitingPushes: new Map(),
    scriptedKycAnswers: [],
    // The caches are checked against the database on each use, so processes that share one never disagree.
    graphs: new LRUCache({ max: CACHED_BLOCKS }),
    reports: new LRUCache({ maxSize: CACHED_REPORT_MONTHS, sizeCalculation: ({ figures }) => figures.length + 1 }),
    bundles: new LRUCache({ maxSize: BUNDLE_CACHE_BYTES, sizeCalculation: (bundle) => bundle.gzipped.length }),
  };
}

import { findSecretCheck, GLOBAL, updateBlock } from "../repos/blocks.repo.js";
import { SetupError } from "../utils/setupError.js";

/** Under another secret, ID numbers would hash differently and duplicates would go unseen. So it refuses to start. */
export async function assertOwnSecret({ db, keys, config }) {
  if (!config.dataDir) return;
  const secret_check = keys.derive("check").toString("hex").slice(0, 16);
  const stored = await findSecretCheck(db);
  if (!stored) await db.transact((transaction) => updateBlock(db, GLOBAL, { secret_check }, transaction));
  else if (stored !== secret_check) {
    throw new SetupError(
      `The file "secret" in ${config.dataDir} is not this database's. ` +
        "Set DATA_DIR to the installation's own folder, or restore a backup.",
    );
  }
}

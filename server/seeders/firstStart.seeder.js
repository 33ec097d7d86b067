// What an empty database starts with. Every person and place here is invented.
import { newId } from "@cooperative-erp/domain";
import { GLOBAL, insertBlock, listBlockIds, lockBlock } from "../repos/blocks.repo.js";
import { writeWithin } from "../services/records.service.js";
import { STAND_IN_BLOCK_IDS } from "../services/standIn.service.js";
import { createUser } from "../services/users.service.js";
import { idSaltOf } from "../services/auth.service.js";
import { seedSampleFederation } from "./sampleFederation.seeder.js";

const ADMIN = { phone: "9000000001", name: "Sample Admin", role: "admin" };
const SUPERVISOR = { phone: "9000000002", name: "Sample Supervisor", role: "supervisor" };
const TRAINEE = { phone: "9000000004", name: "Sample Trainee", role: "trainee" };
const SECOND_SUPERVISOR = { phone: "9000000003", name: "Second Supervisor", role: "supervisor" };

const PRODUCT = { name: "General loan", rate_pct: 12, max_amount: 500_000_00, max_term_months: 60 };

const practiceBlock = (id, users) => ({
  id,
  name: "Practice Block",
  villages: ["Rampur", "Sitapur", "Devgaon", "Haripur"],
  users,
});

const STAND_IN_BLOCKS = [
  practiceBlock(STAND_IN_BLOCK_IDS[0], [ADMIN, SUPERVISOR]),
  { id: STAND_IN_BLOCK_IDS[1], name: "Second Block", villages: ["Madhopur"], users: [SECOND_SUPERVISOR] },
];

const putPlace = (tx, level, name, parent, id = newId()) =>
  tx.put("places", { id, level, name, parent_id: parent?.id });

async function seedBlock(ctx, { id, name, villages, users }, district, tx) {
  const block = await putPlace(tx, "block", name, district, id);
  const panchayat = await putPlace(tx, "panchayat", `${villages[0]} Panchayat`, block);
  for (const village of villages) await putPlace(tx, "village", village, panchayat);
  await tx.put("block_settings", { id });
  for (const user of users) {
    const account = await createUser(ctx, { ...user, sample: true }, tx);
    if (user === TRAINEE) await seedSampleFederation(tx, { trainee: account, villages, idSalt: idSaltOf(ctx, id) });
  }
}

/** Does nothing to a database that has a block. */
export async function seedFirstStart(ctx) {
  if ((await listBlockIds(ctx.db)).length > 0) return;
  await ctx.db.transact(async (transaction) => {
    await insertBlock(ctx.db, GLOBAL, transaction);
    await lockBlock(ctx.db, GLOBAL, transaction);
    if ((await listBlockIds(ctx.db, transaction)).length > 0) return;

    const blocks = ctx.config.standIn ? STAND_IN_BLOCKS : [practiceBlock(newId(), [ADMIN, SUPERVISOR, TRAINEE])];
    const inBlock = (block, work) => writeWithin(ctx, { blockId: block.id }, work, transaction);
    for (const block of blocks) await insertBlock(ctx.db, block.id, transaction);
    const district = await inBlock(blocks[0], async (tx) => {
      await tx.put("loan_products", { id: newId(), ...PRODUCT });
      return putPlace(tx, "district", "Practice District", await putPlace(tx, "state", "Practice State"));
    });
    for (const block of blocks) await inBlock(block, (tx) => seedBlock(ctx, block, district, tx));
  });
}

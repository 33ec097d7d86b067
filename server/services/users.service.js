// Accounts, and their read-only mirror among the block's synced rows.
import { assertFits, definitionOf, field, newId } from "@cooperative-erp/domain";
import { GLOBAL, lockBlock } from "../repos/blocks.repo.js";
import { deleteCodes } from "../repos/signIn.repo.js";
import { findUser, findUsers, insertUser, updateUser } from "../repos/users.repo.js";
import { ApiError } from "../utils/apiError.js";
import { writeWithin } from "./records.service.js";

const account = definitionOf("users").schema.shape({ phone: field.required(field.phone()) });

export const listUsers = (ctx, where, tx) => findUsers(ctx.db, where, tx?.transaction);

async function assertStorable(ctx, user, transaction) {
  assertFits(account, user);
  const holder = await findUser(ctx.db, { phone: user.phone }, transaction);
  if (holder && holder.id !== user.id) throw new ApiError(409, "PHONE_TAKEN");
}

/** Makes an account in the block of `tx`, from `writeRecords`. */
export async function createUser(ctx, { id = newId(), phone, name, role, active = true, sample = false }, tx) {
  const user = { id, phone, name, role, block_id: tx.block.id, active, sample };
  await assertStorable(ctx, user, tx.transaction);
  await insertUser(ctx.db, user, tx.transaction);
  await tx.put("users", user);
  return user;
}

async function assertAnAdminRemains(ctx, transaction) {
  if (!(await findUser(ctx.db, { role: "admin", active: true }, transaction))) throw new ApiError(409, "LAST_ADMIN");
}

/** Changes any of an account's `phone`, `name`, `role`, `active` and `block_id`. The caller checks who may. */
export const changeUser = (ctx, { actor, id, changes }) =>
  ctx.db.transact(async (transaction) => {
    await lockBlock(ctx.db, GLOBAL, transaction);
    const before = await findUser(ctx.db, { id }, transaction);
    if (!before) throw new ApiError(404, "NOT_FOUND");
    const user = { ...before, ...changes, id };
    // Once it has a real person's number, its codes no longer belong in the terminal.
    user.sample &&= user.phone === before.phone;
    await assertStorable(ctx, user, transaction);
    const inBlock = (blockId, work) => writeWithin(ctx, { blockId, actor }, work, transaction);
    await inBlock(user.block_id, (tx) => tx.put("users", user));
    // Her old block keeps her name for the records that she made there.
    if (user.block_id !== before.block_id) {
      await inBlock(before.block_id, (tx) => tx.put("users", { ...user, active: false }));
    }
    await updateUser(ctx.db, user, transaction);
    // Whoever saw a code under her old role or block must not be able to use it now.
    if (["phone", "role", "block_id", "active"].some((name) => user[name] !== before[name])) {
      await deleteCodes(ctx.db, { user_id: id }, transaction);
    }
    if (before.role === "admin") await assertAnAdminRemains(ctx, transaction);
    return user;
  });

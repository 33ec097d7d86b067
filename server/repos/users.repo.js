import { GLOBAL } from "./blocks.repo.js";

const toUser = ({ id, phone, name, role, block_id, active, sample }) => ({
  id,
  phone,
  name,
  role,
  block_id,
  active: Boolean(active),
  sample: Boolean(sample),
});

export const findUsers = async (db, where, transaction) =>
  (await db.models.User.findAll({ where, order: ["name", "id"], raw: true, transaction })).map(toUser);

export const findUser = async (db, where, transaction) => (await findUsers(db, where, transaction))[0];

/** A user with the state of her block, in the one query that every request makes. */
export async function findUserWithBlock(db, id) {
  const [found] = await db.select(
    `SELECT u.*, b.epoch, b.stamp, b.reach_stamp, g.stamp AS global_stamp, g.history
     FROM users u JOIN blocks b ON b.id = u.block_id JOIN blocks g ON g.id = '${GLOBAL}' WHERE u.id = :id`,
    { id },
  );
  if (!found) return undefined;
  const { block_id, epoch, stamp, reach_stamp, global_stamp, history } = found;
  return { user: toUser(found), block: { id: block_id, epoch, stamp, reach_stamp, global_stamp, history } };
}

export const insertUser = (db, user, transaction) => db.models.User.create(user, { transaction });

export const updateUser = (db, user, transaction) =>
  db.models.User.update(user, { where: { id: user.id }, transaction });

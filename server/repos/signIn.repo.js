import { Op } from "sequelize";
import { putRows } from "./bulk.repo.js";

/** The codes of these users that have not expired. */
export const findCodes = (db, userIds, now, transaction) =>
  db.models.SignInCode.findAll({ where: { user_id: userIds, expires_at: { [Op.gt]: now } }, raw: true, transaction });

export const putCodes = (db, codes, transaction) => putRows(db, db.models.SignInCode, codes, transaction);

export const deleteCodes = (db, where, transaction) => db.models.SignInCode.destroy({ where, transaction });

/** Counts one more attempt for a phone, holding its row so that attempts take turns. Gives the count in the window. */
export async function countAttempt(db, { phone, now, windowMs }, transaction) {
  const { SignInAttempt } = db.models;
  await SignInAttempt.destroy({ where: { expires_at: { [Op.lte]: now } }, transaction });
  const first = { phone, attempts: 0, expires_at: now + windowMs };
  await SignInAttempt.bulkCreate([first], { ignoreDuplicates: true, transaction });
  await SignInAttempt.increment("attempts", { where: { phone }, transaction });
  return (await SignInAttempt.findByPk(phone, { raw: true, transaction })).attempts;
}

export const forgetAttempts = (db, phone, transaction) =>
  db.models.SignInAttempt.destroy({ where: { phone }, transaction });

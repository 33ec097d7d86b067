import { hashSync } from "bcryptjs";

/** Keeps only the digest: without the block's salt, a copy of the database cannot be searched for a number. */
export const hashIdNumber = (digits, salt) => hashSync(digits, salt).slice(salt.length);

/** All that a member's record keeps of her ID number. */
export const keptIdFields = (digits, salt) => ({
  id_number_hash: hashIdNumber(digits, salt),
  id_last4: digits.slice(-4),
});

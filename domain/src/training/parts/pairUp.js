/**
 * Finds which of her rows stands for each row of the key, trying each test of likeness in turn, so that a row with
 * one slip in it is not taken for a missing row and an extra one. Gives a Map from the key's rows to hers.
 */
export function pairUp(rights, hers, likenesses) {
  const pairs = new Map();
  const free = new Set(hers);
  for (const isLike of likenesses) {
    for (const right of rights) {
      const match = !pairs.has(right) && [...free].find((row) => isLike(right, row));
      if (!match) continue;
      pairs.set(right, match);
      free.delete(match);
    }
  }
  return pairs;
}

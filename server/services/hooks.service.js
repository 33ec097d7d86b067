/**
 * What the server does, in the same transaction, once a checked write is staged: `{ table: [hook] }`.
 * A hook gets `{ table, row, before, tx, ctx }`, with no `row` after a delete. Throwing a Refusal undoes the write.
 */
export const AFTER_SAVE = {};

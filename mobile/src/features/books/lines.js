// A form keeps a record's lines by party id, so that a member added meanwhile disturbs nothing typed.
import { partyOf, Refusal } from "@cooperative-erp/domain";

export function linesByParty(parties, entries, blank) {
  const stored = new Map(entries.map((line) => [partyOf(line), line]));
  return Object.fromEntries(parties.map(({ id }) => [id, { ...blank, ...stored.get(id) }]));
}

/** Runs `work`, and gives any problem that it throws the field that `rename(field)` names. */
export async function renamingFields(rename, work) {
  try {
    return await work();
  } catch (error) {
    if (!error.problems) throw error;
    throw new Refusal(error.problems.map((each) => ({ ...each, field: each.field && rename(each.field) })));
  }
}

export const byParty = (entries) => (field) =>
  field.replace(/^entries\[(\d+)\]/, (_, index) => `entries.${partyOf(entries[index])}`);

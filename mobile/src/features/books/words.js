import { formatAmount } from "@cooperative-erp/domain";
import { t } from "../../i18n";

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

/** Whole rupees without their paise, where room is short. */
export const shortAmount = (paise) => formatAmount(paise).replace(/\.00$/, "");

/** A name, with a relative's or the village where another party has the same one. */
export function partyName(facts, id) {
  const party = [facts.cbo, facts.parent, ...facts.parties].find((each) => each?.id === id);
  if (!party) return t("books.formerMember");
  const hasNamesake = facts.parties.some((other) => other.id !== id && other.name === party.name);
  const detail = party.relative_name ?? party.village ?? party.serial;
  return hasNamesake && detail ? `${party.name} (${detail})` : party.name;
}

export const kindText = (kind) => t(`books.kinds.${kind}`);

export const accountText = (account) => t(`books.accounts.${account}`);

export const particulars = (facts, { kind, party_id, note }) =>
  joined(kindText(kind), party_id && partyName(facts, party_id), note);

/** A cell of a printed table; nothing for zero. */
export const amountCell = (paise) => (paise ? { paise } : null);

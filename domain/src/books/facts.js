import { cutOffId } from "./cutOff.js";
import { isFederation, loadParties, namesParty } from "./parties.js";

async function loadLoans(view, cbo, parties) {
  const homes = isFederation(cbo) ? [cbo.id, ...parties.map((party) => party.id)] : [cbo.id];
  const listAll = async (table) => (await Promise.all(homes.map((home) => view.list(table, home)))).flat();
  const [all, repayments] = await Promise.all([listAll("loans"), listAll("repayments")]);
  const loans = all.filter((loan) => !isFederation(cbo) || loan.borrower_type === "cbo");
  const loanIds = new Set(loans.map((loan) => loan.id));
  return { loans, repayments: repayments.filter((repayment) => loanIds.has(repayment.loan_id)) };
}

async function loadFromParent(view, cbo) {
  if (!cbo.parent_id) return { parentMeetings: [] };
  const [parent, meetings, parentCutOff] = await Promise.all([
    view.get("cbos", cbo.parent_id),
    view.list("meetings", cbo.parent_id),
    view.get("cut_offs", cutOffId(cbo.parent_id)),
  ]);
  return { parent, parentCutOff, parentMeetings: meetings.filter((meeting) => namesParty(meeting, cbo.id)) };
}

/**
 * Everything that one CBO's books are computed from, or undefined if the CBO is unknown:
 * `{ cbo, parties, cutOff, meetings, vouchers, loans, repayments, parent, parentCutOff, parentMeetings }`.
 * `loans` are those it gives and those it takes; `meetings` include drafts, which post nothing.
 */
export async function loadBookFacts(view, cboId) {
  const cbo = await view.get("cbos", cboId);
  if (!cbo) return undefined;
  const parties = await loadParties(view, cbo);
  const [cutOff, meetings, vouchers, lending, fromParent] = await Promise.all([
    view.get("cut_offs", cutOffId(cboId)),
    view.list("meetings", cboId),
    view.list("vouchers", cboId),
    loadLoans(view, cbo, parties),
    loadFromParent(view, cbo),
  ]);
  return { cbo, parties, cutOff, meetings, vouchers, ...lending, ...fromParent };
}

/** The facts as they would be with `row` saved among `list`: "meetings", "loans", "repayments" or "vouchers". */
export const factsWith = (facts, list, row) => ({
  ...facts,
  [list]: [...facts[list].filter((other) => other.id !== row.id), row],
});

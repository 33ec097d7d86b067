// Between a meeting's stored row and the values of its form.
import { hasMoney, newId, partyField, partyOf, submittedMeetings } from "@cooperative-erp/domain";
import { linesByParty } from "../books/lines";

const BLANK_LINE = {
  present: false,
  savings: null,
  repayment: null,
  fine: null,
  withdrawal: null,
  mode: null,
  representative: null,
};

export const meetingDraftKey = (cboId, meetingId) => `meeting/${cboId}/${meetingId ?? "new"}`;

function newMeeting(facts, date) {
  const { cbo } = facts;
  const last = submittedMeetings(facts.meetings).at(-1);
  const saving_rate = cbo.savings_amount ?? last?.saving_rate ?? null;
  return {
    id: newId(),
    cbo_id: cbo.id,
    type: cbo.type,
    date,
    place: last?.place ?? cbo.village,
    saving_rate,
    entries: [],
  };
}

/** `representatives` maps a member CBO to the name of the woman who speaks for it. */
export function meetingValues({ facts, meeting, day, representatives }) {
  const row = meeting ?? newMeeting(facts, day);
  const entries = linesByParty(facts.parties, row.entries, BLANK_LINE);
  for (const [id, name] of representatives) entries[id].representative ??= name;
  const planned = (loan) => row.payouts?.find(({ loan_id }) => loan_id === loan.id);
  const payouts = facts.loans
    .filter((loan) => loan.status === "approved")
    .map((loan) => [loan.id, planned(loan) ? (planned(loan).mode ?? "cash") : null]);
  return { ...row, entries, vouchers: row.vouchers ?? [], payouts: Object.fromEntries(payouts) };
}

/** Those expected that day, and anyone else who is marked present or has an amount. */
export const isOnSheet = (sheetLine, line = BLANK_LINE) =>
  sheetLine.expected || line.present || hasMoney(line) || typeof line.savings === "string";

const filledIn = (line) => Object.fromEntries(Object.entries(line).filter(([, value]) => value != null));

export function meetingRow(values, { cbo, sheet, meeting }) {
  const lines = sheet
    .filter((each) => isOnSheet(each, values.entries[each.party.id]))
    .map(({ party }) => ({
      ...{ present: false, savings: 0, repayment: 0 },
      ...filledIn(values.entries[party.id] ?? {}),
      [partyField(cbo)]: party.id,
    }));
  // A member CBO that has since moved to another federation keeps its old line.
  const ofFormerParties = meeting?.entries.filter((line) => !sheet.some(({ party }) => party.id === partyOf(line)));
  const payouts = Object.entries(values.payouts).flatMap(([loan_id, mode]) => (mode ? { loan_id, mode } : []));
  return { ...values, entries: [...lines, ...(ofFormerParties ?? [])], payouts };
}

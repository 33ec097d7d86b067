// Invented records for the sync tests.
import { cutOffId, dayAt, daysAfter, newId } from "@cooperative-erp/domain";

export const OPENING_CASH = 500_000;

export const daysAgo = (count) => daysAfter(dayAt(Date.now()), -count);

export const newCbo = (fields) => ({
  id: newId(),
  type: "SHG",
  name: "Maa Durga SHG",
  village: "Rampur",
  formation_date: daysAgo(1500),
  ...fields,
});

export const newMember = (cbo, fields) => ({ id: newId(), cbo_id: cbo.id, name: "Sita Devi", ...fields });

export const newMeeting = ({ cbo, members }, fields) => ({
  id: newId(),
  cbo_id: cbo.id,
  type: "SHG",
  status: "submitted",
  date: daysAgo(3),
  entries: members.map((member) => ({ member_id: member.id, present: true, savings: 10_000, repayment: 0 })),
  ...fields,
});

/** A loan that was already running at the cut-off, so it needs no approval. */
export const runningLoan = ({ cbo, members }) => [
  { table: "cut_offs", row: { id: cutOffId(cbo.id), cbo_id: cbo.id, date: daysAgo(400), cash: OPENING_CASH } },
  {
    table: "loans",
    row: {
      id: newId(),
      borrower_type: "member",
      borrower_id: members[0].id,
      amount: 5_000_000,
      rate_pct: 12,
      status: "disbursed",
      disbursed_on: daysAgo(400),
      running: { unpaid_interest: 0, instalment: 100_000, oldest_due: daysAgo(380) },
    },
  },
];

/** Saves an SHG and its members on a phone. */
export async function saveGroup(phone, { size = 3, ...fields } = {}) {
  const cbo = newCbo(fields);
  const members = Array.from({ length: size }, (_, index) =>
    newMember(cbo, { name: `Member ${index + 1}`, serial: index + 1 }),
  );
  await phone.store.saveRecords([{ table: "cbos", row: cbo }, ...members.map((row) => ({ table: "members", row }))]);
  return { cbo, members };
}

// A meeting to record: `{ cbo, parties, meeting }`, where `meeting` is the right one.
import { partyField, partyOf } from "../../books/parties.js";
import { VOUCHER_KINDS } from "../../books/vouchers.js";
import { sortBy, sumBy } from "../../values/index.js";
import { entry } from "../marking/entries.js";

export const LINE_AMOUNTS = ["savings", "repayment", "fine", "withdrawal"];
const KINDS = Object.keys(VOUCHER_KINDS);
const VOUCHERS = "vouchers";

const modeOf = (row) => row?.mode ?? "cash";

/** The form asks "cash or bank" line by line. Where no money moved it cannot be wrong, so `right` stands in. */
function answersOf(meeting, right = {}) {
  const answers = {
    meeting: meeting.id,
    date: meeting.date,
    submitted: meeting.status === "submitted",
  };
  for (const line of meeting.entries) {
    for (const column of ["present", ...LINE_AMOUNTS]) answers[`${partyOf(line)}/${column}`] = line[column];
    const key = `${partyOf(line)}/mode`;
    const byBank = (line.mode ?? meeting.mode) === "bank" ? "bank" : undefined;
    answers[key] = LINE_AMOUNTS.some((column) => line[column]) ? byBank : right[key];
  }
  for (const kind of KINDS) {
    const vouchers = (meeting.vouchers ?? []).filter((voucher) => voucher.kind === kind);
    answers[`${VOUCHERS}/${kind}`] = sumBy(vouchers, ({ amount }) => amount);
    answers[`${kind}/mode`] = modeOf(vouchers[0]);
  }
  return answers;
}

/** Deposits and the like move between fixed accounts, whatever the mode says. */
const hasMode = (kind) => !VOUCHER_KINDS[kind].debit || !VOUCHER_KINDS[kind].credit;

function entries({ cbo, parties, meeting }) {
  const right = answersOf(meeting);
  const at = (focus) => (answers) => ["Meeting", { cboId: cbo.id, meetingId: answers.meeting, focus }];
  const inMeeting = (column, type, step, { line, focus = column, ...details } = {}) =>
    entry(column, type, right[line ? `${line}/${column}` : column], {
      line,
      step,
      needs: "meeting",
      opens: at(focus),
      ...details,
    });
  const ofParty = ({ id, name }) => {
    const cell = (column) => ({ line: id, subject: name, focus: `entries.${id}.${column}` });
    return [
      inMeeting("present", "attendance", "attendance", cell("present")),
      ...LINE_AMOUNTS.map((column) => inMeeting(column, "amount", "collections", cell(column))),
      inMeeting("mode", "choice", "collections", cell("mode")),
    ];
  };
  const ofVoucher = (kind) => {
    const amount = inMeeting(kind, "amount", VOUCHERS, { line: VOUCHERS, focus: VOUCHERS });
    const mode = inMeeting("mode", "choice", VOUCHERS, { line: kind, of: kind, focus: VOUCHERS, needs: amount.key });
    return amount.right && hasMode(kind) ? [amount, mode] : [amount];
  };
  return [
    entry("meeting", "record", true, { step: "start_meeting", cost: 100, opens: at() }),
    inMeeting("date", "day", "meeting_date"),
    ...parties.flatMap(ofParty),
    ...KINDS.flatMap(ofVoucher),
    inMeeting("submitted", "step", "submit_meeting", { cost: 60, focus: null }),
  ];
}

/** Of several, the one most like the right one is marked; the others show as books that differ. */
async function read({ cbo, meeting: right }, view) {
  const [meeting] = sortBy(
    await view.list("meetings", cbo.id),
    ({ id }) => id !== right.id,
    ({ status }) => status !== "submitted",
    ({ date }) => date !== right.date,
    ({ id }) => id,
  );
  return meeting ? answersOf(meeting, answersOf(right)) : {};
}

function writes({ cbo, parties, meeting }, answers) {
  if (!answers.meeting) return [];
  const lineOf = ({ id }) => ({
    [partyField(cbo)]: id,
    present: Boolean(answers[`${id}/present`]),
    ...Object.fromEntries(LINE_AMOUNTS.map((column) => [column, answers[`${id}/${column}`] || 0])),
    mode: answers[`${id}/mode`] || undefined,
  });
  const row = {
    ...meeting,
    date: answers.date,
    mode: undefined,
    status: answers.submitted ? "submitted" : "draft",
    entries: parties.map(lineOf),
    vouchers: KINDS.map((kind) => {
      return { kind, amount: answers[`${VOUCHERS}/${kind}`], mode: answers[`${kind}/mode`] };
    }).filter(({ amount }) => amount > 0),
  };
  return [{ table: "meetings", row }];
}

function papers({ cbo, parties, meeting }) {
  const right = answersOf(meeting);
  const isUsed = (column) => parties.some(({ id }) => right[`${id}/${column}`]);
  const columns = LINE_AMOUNTS.filter(isUsed);
  const amounts = (id) => columns.map((column) => right[`${id}/${column}`] || 0);
  const paidBy = (id) => (amounts(id).some(Boolean) ? { word: right[`${id}/mode`] ?? "cash" } : null);
  const byBank = (kind) => hasMode(kind) && right[`${kind}/mode`] === "bank" && { word: "bank" };
  return [
    {
      title: "register",
      subject: cbo.name,
      fields: [["date", { day: meeting.date }], ...(isUsed("mode") ? [] : [["mode", { word: "cash" }]])],
      table: {
        columns: [cbo.type === "SHG" ? "member" : "member_cbo", "present", ...columns, ...["mode"].filter(isUsed)],
        rows: parties.map(({ id, name }) => [
          { name },
          { word: right[`${id}/present`] ? "yes" : "no" },
          ...amounts(id).map((paise) => (paise ? { paise } : null)),
          ...(isUsed("mode") ? [paidBy(id)] : []),
        ]),
        total: [
          { word: "total" },
          null,
          ...columns.map((_, at) => ({ paise: sumBy(parties, ({ id }) => amounts(id)[at]) })),
        ],
      },
      closing: KINDS.filter((kind) => right[`${VOUCHERS}/${kind}`]).map((kind) => [
        kind,
        [{ paise: right[`${VOUCHERS}/${kind}`] }, byBank(kind)].filter(Boolean),
      ]),
    },
  ];
}

export const meetingPart = { entries, read, writes, papers };

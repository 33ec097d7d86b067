// A meeting in words and tables, for reading out, for the screen and for paper.
import {
  countedCash,
  groupBy,
  ledgerLines,
  LINE_AMOUNTS,
  lineTotals,
  MONEY_MODES,
  partyOf,
  sumBy,
} from "@cooperative-erp/domain";
import { formatDay, t } from "../../i18n";
import { accountText, amountCell, joined, kindText, particulars, partyName } from "../books/words";

const sumOf = (postings) => sumBy(postings, (posting) => posting.amount);
const isMoney = (account) => MONEY_MODES.includes(account);

export const attendanceText = ({ entries }) =>
  t("meetings.presentOf", { present: lineTotals(entries).present, total: entries.length });

function moneySection(facts, heading, postings) {
  const groups = groupBy(postings, (posting) =>
    posting.kind === "payout" ? particulars(facts, posting) : joined(kindText(posting.kind), posting.note),
  );
  return groups.size > 0 && { heading, fields: [...groups].map(([label, group]) => [label, { paise: sumOf(group) }]) };
}

/** What is read out before the meeting is signed. */
export function summarySections(facts, meeting, { postings, opening, closing }) {
  const absent = meeting.entries.filter((line) => !line.present).map((line) => partyName(facts, partyOf(line)));
  const moving = (comesIn, goesOut) =>
    postings.filter(({ debit, credit }) => isMoney(debit) === comesIn && isMoney(credit) === goesOut);
  const balances = MONEY_MODES.filter((account) => account === "cash" || opening[account] || closing[account]).flatMap(
    (account) => [
      [t(`meetings.opening.${account}`), { paise: opening[account] }],
      [t(`meetings.closing.${account}`), { paise: closing[account] }],
    ],
  );
  const counted = meeting.cash_count?.length > 0 && [t("meetings.counted"), { paise: countedCash(meeting.cash_count) }];
  const facing = [
    [t("fields.meetings.date"), { day: meeting.date }],
    meeting.place && [t("fields.meetings.place"), meeting.place],
    [t("meetings.attendance"), attendanceText(meeting)],
    absent.length > 0 && [t("meetings.absent"), absent.join(", ")],
  ];
  return [
    { fields: facing.filter(Boolean) },
    moneySection(facts, t("books.columns.received"), moving(true, false)),
    moneySection(facts, t("books.columns.paid"), moving(false, true)),
    moneySection(facts, t("meetings.transfers"), moving(true, true)),
    { heading: t("meetings.balances"), fields: [...balances, counted].filter(Boolean) },
    meeting.decisions && { heading: t("fields.meetings.decisions"), text: meeting.decisions },
  ].filter(Boolean);
}

function linesSection(facts, { entries }) {
  const totals = lineTotals(entries);
  const columns = LINE_AMOUNTS.filter((name) => name === "savings" || totals[name] > 0);
  const rows = entries.map((line) => [
    joined(partyName(facts, partyOf(line)), line.representative),
    t(line.present ? "meetings.present" : "meetings.absent"),
    ...columns.map((name) => amountCell(line[name])),
  ]);
  return {
    heading: t("meetings.lines"),
    table: {
      columns: [
        t("books.columns.member"),
        t("meetings.attendance"),
        ...columns.map((name) => t(`meetings.cells.${name}`)),
      ],
      rows,
      total: [t("common.total"), String(totals.present), ...columns.map((name) => ({ paise: totals[name] }))],
    },
  };
}

export function minutesSections(facts, meeting, outcome) {
  const requests = facts.loans
    .filter((loan) => loan.request_meeting_id === meeting.id)
    .map((loan) => [joined(partyName(facts, loan.borrower_id), loan.purpose), { paise: loan.amount }]);
  return [
    ...summarySections(facts, meeting, outcome),
    ...(requests.length > 0 ? [{ heading: t("meetings.loanRequests"), fields: requests }] : []),
    linesSection(facts, meeting),
  ];
}

export const printedMinutes = (facts, meeting, outcome) => ({
  title: t("meetings.minutes"),
  subtitle: joined(facts.cbo.name, formatDay(meeting.date)),
  sections: [
    ...minutesSections(facts, meeting, outcome),
    { signatures: [t("values.president"), t("values.secretary")] },
  ],
});

/** The lines that the meeting made: by account, then one by one. */
export function ledgerSections(facts, { postings }) {
  if (postings.length === 0) return [{ text: t("meetings.noMoney") }];
  const lines = ledgerLines(postings);
  const sides = (group) => ["debit", "credit"].map((side) => amountCell(sumBy(group, (line) => line[side])));
  const columns = (...names) => names.map((name) => t(`books.columns.${name}`));
  const byAccount = [...groupBy(lines, (line) => line.account)].map(([account, group]) => [
    accountText(account),
    ...sides(group),
  ]);
  const oneByOne = postings.map((each) => [
    particulars(facts, each),
    accountText(each.debit),
    accountText(each.credit),
    { paise: each.amount },
  ]);
  return [
    {
      table: {
        columns: columns("account", "debit", "credit"),
        rows: byAccount,
        total: [t("common.total"), ...sides(lines)],
      },
    },
    {
      heading: t("meetings.eachLine"),
      table: { columns: columns("particulars", "debit", "credit", "amount"), rows: oneByOne },
    },
  ];
}

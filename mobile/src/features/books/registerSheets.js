// Each register as sections of fields and tables, which the screen shows and the printer prints.
import { attendanceRegister, buildBooks, cashBook, lineTotals, MONEY_MODES, passbook } from "@cooperative-erp/domain";
import { formatDay, t } from "../../i18n";
import { accountText, amountCell, particulars, partyName, shortAmount } from "./words";

const titles = (...names) => names.map((name) => t(`books.columns.${name}`));

export const cashBookSections = (facts, span) =>
  MONEY_MODES.map((account) => {
    const { opening, rows, received, paid, closing } = cashBook(facts, account, span);
    const lines = rows.map((row) => [
      particulars(facts, row),
      { day: row.date },
      amountCell(row.received),
      amountCell(row.paid),
      { paise: row.balance },
    ]);
    return {
      heading: accountText(account),
      table: {
        columns: titles("particulars", "date", "received", "paid", "balance"),
        rows: [[t("books.broughtForward"), { day: span.from }, null, null, { paise: opening }], ...lines],
        total: [t("common.total"), null, { paise: received }, { paise: paid }, { paise: closing }],
      },
    };
  });

const mark = (line) =>
  line &&
  [t(line.present ? "meetings.present" : "meetings.absent"), line.savings && shortAmount(line.savings)]
    .filter(Boolean)
    .join(", ");

export function attendanceSections(facts, span) {
  const { meetings, rows } = attendanceRegister(facts, span);
  if (meetings.length === 0) return [{ text: t("books.noMeetingsInMonth") }];
  const { savings, balances } = buildBooks(facts, span.to);
  const sums = meetings.map((meeting) => lineTotals(meeting.entries));
  const table = {
    columns: [...titles("member"), ...meetings.map(({ date }) => formatDay(date)), ...titles("saved", "savingsHeld")],
    rows: rows.map(({ party, lines }) => [
      partyName(facts, party.id),
      ...lines.map((line) => mark(line) ?? null),
      { paise: lineTotals(lines.filter(Boolean)).savings },
      { paise: savings.get(party.id) ?? 0 },
    ]),
    total: [
      t("common.total"),
      ...sums.map((sum) => `${sum.present}, ${shortAmount(sum.savings)}`),
      { paise: lineTotals(sums).savings },
      { paise: balances.savings_held },
    ],
  };
  return [{ table }];
}

export function passbookSections(facts, partyId) {
  const days = passbook(facts, partyId);
  if (days.length === 0) return [{ text: t("books.noDealings") }];
  const kinds = ["savings", "withdrawal", "payout", "principal", "interest", "fine", "rounding", "excess"].filter(
    (kind) => days.some(({ amounts }) => amounts[kind]),
  );
  const last = days.at(-1);
  const columns = [
    ...titles("date"),
    ...kinds.map((kind) => t(`books.kinds.${kind}`)),
    ...titles("savingsHeld", "loanOwed"),
  ];
  const rows = days.map(({ date, amounts, savings, loan }) => [
    { day: date },
    ...kinds.map((kind) => amountCell(amounts[kind])),
    { paise: savings },
    { paise: loan },
  ]);
  const fields = [
    [t("books.columns.savingsHeld"), { paise: last.savings }],
    [t("books.columns.loanOwed"), { paise: last.loan }],
  ];
  return [{ heading: partyName(facts, partyId), fields }, { table: { columns, rows } }];
}

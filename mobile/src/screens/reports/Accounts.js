import { buildBooks, cashBook, MONEY_MODES } from "@cooperative-erp/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceBox, ExportableTable } from "../../components";
import { accountText, amountCell, joined, particulars } from "../../features/books/words";
import { periodText } from "../../features/reports/period";
import { sourceRoute } from "../../features/reports/sources";
import { formatDay, t as translate } from "../../i18n";
import { NothingRecorded } from "./Figures";

const column = (name, cell, more) => ({ title: translate(`books.columns.${name}`), cell, ...more });
const amountColumn = (name) => column(name, (row) => amountCell(row[name]), { numeric: true });

export function Ledger({ facts, period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [account, setAccount] = useState(MONEY_MODES[0]);
  const { opening, rows, received, paid, closing } = cashBook(facts, account, period);
  const columns = [
    column("particulars", (row) => row.text ?? particulars(facts, row), { flex: 2 }),
    column("date", (row) => (row.date ? { day: row.date } : null)),
    ...["received", "paid"].map(amountColumn),
    column("balance", (row) => ({ paise: row.balance }), { numeric: true }),
  ];
  return (
    <>
      <ChoiceBox
        label={t("books.columns.account")}
        hint={t("reports.ledgerHint")}
        options={MONEY_MODES.map((value) => ({ value, label: accountText(value) }))}
        value={account}
        onChange={setAccount}
      />
      <ExportableTable
        title={joined(accountText(account), facts.cbo.name, periodText(period))}
        columns={columns}
        rows={[{ text: t("books.broughtForward"), date: period.from, balance: opening }, ...rows]}
        totals={{ text: t("common.total"), received, paid, balance: closing }}
        onRowPress={async (row) => row.source_id && navigation.push(...(await sourceRoute(row)))}
      />
    </>
  );
}

export function TrialBalance({ facts, period: { to } }) {
  const { t } = useTranslation();
  const { rows, ...totals } = buildBooks(facts, to).trial_balance;
  if (rows.length === 0) return <NothingRecorded />;
  const columns = [
    column("account", (row) => (row.account ? accountText(row.account) : t("common.total"))),
    ...["debit", "credit"].map(amountColumn),
  ];
  const title = joined(t("reports.tabs.trial"), facts.cbo.name, formatDay(to));
  return <ExportableTable title={title} columns={columns} rows={rows} totals={totals} />;
}

import { formatDay } from "../i18n";
import { cellText } from "../services/output/cells";
import { DataTable } from "./DataTable";
import { Row, Stack } from "./Layout";
import { ExportButton } from "./OutputButtons";

/** Columns of `{ title, cell(row) }` and their rows, as printing and exporting take them. */
export const tableOf = (columns, rows, totals) => ({
  columns: columns.map((column) => column.title),
  rows: rows.map((row) => columns.map((column) => column.cell(row))),
  total: totals && columns.map((column) => column.cell(totals)),
});

const shownText = (cell) => (cell?.day ? formatDay(cell.day) : cellText(cell));

/** A DataTable whose columns each give a `cell(row)`, with a button that exports it. `exportOnly` hides a column. */
export function ExportableTable({ title, columns, rows, totals, actions, ...props }) {
  const shown = columns
    .filter((column) => !column.exportOnly)
    .map((column, key) => ({ key, render: (row) => shownText(column.cell(row)), ...column }));
  return (
    <Stack>
      <DataTable columns={shown} rows={rows} totals={totals} {...props} />
      <Row wrap>
        {actions}
        <ExportButton title={title} table={() => tableOf(columns, rows, totals)} />
      </Row>
    </Stack>
  );
}

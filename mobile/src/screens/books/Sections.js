import { formatAmount } from "@cooperative-erp/domain";
import { Body, Card, DataTable, KeyValues, Stack, Subheading } from "../../components";
import { formatDay } from "../../i18n";

const isAmount = (cell) => cell?.paise !== undefined;
const cellText = (cell) => (isAmount(cell) ? formatAmount(cell.paise) : cell?.day ? formatDay(cell.day) : cell);

function Table({ columns, rows, total }) {
  const described = columns.map((title, index) => ({
    key: index,
    title,
    flex: index === 0 ? 1.3 : 1,
    numeric: rows.some((row) => isAmount(row[index])),
    render: (row) => cellText(row[index]),
  }));
  return <DataTable columns={described} rows={rows} totals={total} />;
}

/** Shows on screen the same `sections` that `PrintButton` puts on paper. */
export const Sections = ({ sections }) =>
  sections.map(({ heading, text, fields, table }, index) =>
    table ? (
      <Stack key={index} gap="sm">
        {heading ? <Subheading>{heading}</Subheading> : null}
        <Table {...table} />
      </Stack>
    ) : (
      <Card key={index} title={heading} gap="sm">
        {text ? <Body>{text}</Body> : null}
        {fields && <KeyValues items={fields.map(([label, cell]) => ({ label, value: cellText(cell) }))} />}
      </Card>
    ),
  );

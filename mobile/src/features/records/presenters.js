// How each table's rows are named and opened, wherever they are listed outside their own screens.
// An area gives `{ table: { title: async (row, { view, t }) => words, route: (row, home) => [name, params] } }`.
// It adds a `formRoute` where the row is corrected on another screen than the one that shows it.
import { definitionOf } from "@cooperative-erp/domain";
import { t } from "../../i18n";
import { capacityPresenters } from "../capacity/presenters";
import { bookPresenters } from "../books/presenters";
import { classroomPresenters } from "../classroom/presenters";
import { documentPresenters } from "../documents/presenters";
import { hrPresenters } from "../hr/presenters";
import { profilePresenters } from "../profiles/presenters";

const PRESENTERS = {
  // One line an area.
  ...capacityPresenters,
  ...bookPresenters,
  ...classroomPresenters,
  ...documentPresenters,
  ...hrPresenters,
  ...profilePresenters,
};

/** `{ title, route }` for any row. With no presenter, it is named by its table and has no route. */
export async function presentRow(table, row, view, knownHome) {
  const presenter = PRESENTERS[table];
  const tableName = t(`tables.${table}`);
  if (!presenter || !row) return { title: row?.name ? `${tableName}: ${row.name}` : tableName };
  const home = knownHome ?? (await definitionOf(table).home(row, view));
  const route = await presenter.route?.(row, home);
  return {
    title: await presenter.title(row, { view, t }),
    route,
    formRoute: presenter.formRoute?.(row, home) ?? route,
  };
}

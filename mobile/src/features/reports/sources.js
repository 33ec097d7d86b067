import { definitionOf } from "@cooperative-erp/domain";
import { bookPresenters } from "../books/presenters";
import { view } from "../records";

const SOURCE_TABLES = {
  meeting: "meetings",
  cut_off: "cut_offs",
  voucher: "vouchers",
  loan: "loans",
  repayment: "repayments",
};

/** The `[route, params]` that opens the record which a posting comes from. */
export async function sourceRoute({ source_type, source_id }) {
  const table = SOURCE_TABLES[source_type];
  const row = await view.get(table, source_id);
  return bookPresenters[table].route(row, await definitionOf(table).home(row, view));
}

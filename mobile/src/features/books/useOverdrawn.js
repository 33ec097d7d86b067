import { definitionOf, factsWith, overdrawnAccounts, storedFields } from "@cooperative-erp/domain";
import { useWatch } from "react-hook-form";

/** The accounts that a form's row of `loans` or `vouchers` would take below zero, as it stands. */
export function useOverdrawn(facts, form) {
  const definition = definitionOf(form.table);
  const row = storedFields(definition, useWatch({ control: form.control }));
  if (!definition.schema.isValidSync(row, { strict: true }) || !(row.date ?? row.disbursed_on)) return [];
  return overdrawnAccounts(factsWith(facts, form.table, row), (posting) => posting.source_id === row.id);
}

import { planTaskChanges } from "@cooperative-erp/domain";

/** Stores `{ table, row }` and `{ table, remove }` writes that the server has worked out itself. */
export async function putWrites(tx, writes) {
  for (const { table, row, remove } of writes) await (row ? tx.put(table, row) : tx.remove(table, remove));
}

/** Keeps a session's task in step, whoever changes the session: a phone can write only its own user's tasks. */
export async function followSessionWithTask({ row, before, tx }) {
  const userIds = new Set([before?.assignee_id, row?.assignee_id].filter(Boolean));
  for (const userId of userIds) await putWrites(tx, await planTaskChanges(tx.view, row ?? { id: before.id }, userId));
}

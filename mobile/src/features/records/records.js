// Reading and writing the signed-in person's records. A write runs the domain's rules, and throws their Refusal.
import { currentDevice } from "../../services/device";

const store = () => currentDevice().store;

export const view = {
  get: (table, id) => store().view.get(table, id),
  getMany: (table, ids) => store().view.getMany(table, ids),
  list: (table, home) => store().view.list(table, home),
  reaches: (cboId) => store().view.reaches(cboId),
  heldCboIds: () => store().view.heldCboIds(),
  watch: () => {},
};

export const today = () => store().today();

/**
 * Saves `[{ table, row } or { table, remove: id }]` in order, all or none, and gives the saved rows.
 * A row's `version` should be the one that its form was opened with: an older one becomes a conflict, not an overwrite.
 */
export const saveRecords = (writes) => store().saveRecords(writes);

export const saveRecord = async (table, row) => (await saveRecords([{ table, row }]))[0];

export const removeRecord = (table, id) => saveRecords([{ table, remove: id }]);

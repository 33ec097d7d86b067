export const classroomPresenters = {
  batches: {
    title: (row, { t }) => `${t("tables.batches")}: ${row.name}`,
    route: (row) => ["Batch", { batchId: row.id }],
    formRoute: (row) => ["BatchForm", { batchId: row.id }],
  },
};

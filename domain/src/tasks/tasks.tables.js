export const taskTables = [];

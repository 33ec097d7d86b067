export const hrTables = [];

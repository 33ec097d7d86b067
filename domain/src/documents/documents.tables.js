export const documentTables = [];

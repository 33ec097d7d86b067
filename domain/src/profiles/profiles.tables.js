export const profileTables = [];

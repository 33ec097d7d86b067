export const capacityTables = [];

export const trainingTables = [];

export const capacityProblems = {};

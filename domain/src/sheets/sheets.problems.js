export const sheetProblems = {};

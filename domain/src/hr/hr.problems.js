export const hrProblems = {};

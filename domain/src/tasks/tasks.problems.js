export const taskProblems = {};

export const profileProblems = {};

export const identityProblems = {};

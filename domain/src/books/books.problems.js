export const booksProblems = {};

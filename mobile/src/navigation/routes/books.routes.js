export const booksRoutes = [];

export const tasksRoutes = [];

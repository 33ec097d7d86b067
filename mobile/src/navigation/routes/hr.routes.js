export const hrRoutes = [];

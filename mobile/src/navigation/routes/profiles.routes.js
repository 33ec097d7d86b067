export const profilesRoutes = [];

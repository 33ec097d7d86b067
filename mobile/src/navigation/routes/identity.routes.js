export const identityRoutes = [];

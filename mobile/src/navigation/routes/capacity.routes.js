export const capacityRoutes = [];

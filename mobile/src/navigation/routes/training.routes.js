export const trainingRoutes = [];

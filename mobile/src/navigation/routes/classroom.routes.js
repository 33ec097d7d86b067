export const classroomRoutes = [];

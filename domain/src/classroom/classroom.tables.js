export const classroomTables = [];

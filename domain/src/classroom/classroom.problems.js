export const classroomProblems = {};

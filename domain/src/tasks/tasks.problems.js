export const taskProblems = {
  PRACTICE_SET_IS_PRIVATE: "A trainee's practice set cannot be assigned to anyone else.",
};

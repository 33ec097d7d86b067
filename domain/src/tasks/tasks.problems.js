export const taskProblems = {
  PRACTICE_SET_IS_PRIVATE: "A trainee's practice set cannot be assigned to anyone else.",
  ASSIGNEE_NOT_FOUND: "Choose people who are active in this block.",
  NOTHING_TO_ASSIGN: "Choose a CBO, or give a task.",
  TASK_NEEDS_CBO: "Choose the CBOs that this task is for.",
  DUE_IN_PAST: "The due date cannot be before today.",
  TOO_MUCH_TO_ASSIGN: "At most {{max}} CBOs and tasks can be assigned in one go. Choose fewer.",
};

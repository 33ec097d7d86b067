export const capacityProblems = {
  ANSWER_MISSING: "Choose an answer to this question.",
  ANSWER_OUT_OF_RANGE: "An answer is a whole number from 0 to 4.",
  EVALUATION_TOTAL: "The total must be the sum of the answers.",
  PLAN_ASSIGN_SELF: "Only a supervisor can give this session to someone else.",
  PLAN_ASSIGNEE_UNKNOWN: "Choose someone who works in this block.",
  PLAN_NOBODY_ATTENDED: "Tick the members who attended.",
};

export const capacityProblems = {
  ANSWER_MISSING: "Choose an answer to this question.",
  ANSWER_OUT_OF_RANGE: "An answer is a whole number from 0 to 4.",
  EVALUATION_TOTAL: "The total must be the sum of the answers.",
  PLAN_ASSIGN_SELF: "Only a supervisor can give this session to someone else.",
  PLAN_ASSIGNEE_UNKNOWN: "Choose a supervisor, or someone to whom this SHG is assigned.",
  PLAN_NOBODY_ATTENDED: "Tick the members who attended.",
  PLAN_NO_SHGS: "Tick at least one SHG.",
  PLAN_MODULE_UNKNOWN: "Choose a module that is in the catalogue.",
  PLAN_SHG_UNKNOWN: "One of these is no longer an SHG of this block. Untick all, then choose again.",
};

export const trainingProblems = {
  NOT_ENROLLED: "You are not on a course yet. Ask your trainer to add you to a batch.",
  EXERCISE_NOT_SET: "This exercise is not part of your course.",
  MODE_NOT_SET: "Your trainer has not opened this mode.",
  ATTEMPT_NOT_FOUND: "The attempt that this belongs to was not found.",
  TEST_ALREADY_HANDED_IN: "This test has been handed in. Start a new one to try again.",
};

export const trainingProblems = {
  NOT_ENROLLED: "You are not on a course yet. Ask your trainer to add you to a batch.",
  MODE_NOT_OPEN: "Your trainer has not opened this mode. Start the exercise in one that is open.",
  STARTED_BEFORE_RESET: "Your trainer reset your course after you started this. Discard it and start again.",
  ATTEMPT_NOT_FOUND: "The attempt that this belongs to was not found.",
  TEST_ALREADY_HANDED_IN: "This test has been handed in. Start a new one to try again.",
  KEY_NOT_SUBMITTED: "Only a submitted meeting with its members' lines can be an exercise's key.",
  KEY_TOO_LARGE: "An exercise can have at most {{max}} lines. Choose a smaller meeting.",
  KEY_IS_FIXED: "An exercise's key cannot be changed. Retire it and make a new one.",
  EXERCISE_NEEDS_PRODUCT:
    "This exercise needs a loan product that allows {{amount}} for {{months}} months. Ask an administrator to add one.",
};

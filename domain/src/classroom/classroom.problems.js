export const classroomProblems = {
  COURSE_WITHOUT_EXERCISES: "Choose at least one exercise.",
  COURSE_WITHOUT_MODES: "Choose at least one mode.",
  BATCH_HAS_TRAINEES: "Remove the batch's trainees before deleting it.",
  BATCH_FULL: "A batch can have at most {{max}} trainees. Make a second batch.",
  ROSTER_NAME_MISSING: "The name is missing.",
  ROSTER_PHONE_MISSING: "The mobile number is missing.",
  ROSTER_PHONE_SHORTENED:
    "The spreadsheet shortened this number to {{typed}}. Format the column as text and type it again.",
  ROSTER_PHONE_SHARED: "Row {{line}} has the same mobile number. Each trainee needs her own.",
  ROSTER_NOT_A_TRAINEE: "This mobile number belongs to someone who is not a trainee of this block.",
  ROSTER_ACCOUNT_INACTIVE: "This account is switched off. An administrator can switch it on again.",
  CODE_UNREADABLE: "Enter the 6 digits of the code.",
  RESET_NOT_UNDOABLE: "There is no reset from the last {{days}} days to undo.",
};

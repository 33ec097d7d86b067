export const sheetProblems = {
  SHEET_TOO_LARGE: "The file is larger than {{max}} MB. Split it into smaller files.",
  SHEET_TOO_LONG: "The sheet has more than {{max}} rows. Split it into smaller files.",
  SHEET_UNREADABLE: "This file cannot be read as a sheet. Save it as CSV UTF-8 or Excel, without a password.",
  SHEET_EMPTY: "The sheet has no rows to import.",
  SHEET_COLUMN_MISSING: 'No column is headed "{{heading}}". Add that heading above its column.',
  SHEET_COLUMN_TWICE: 'Two columns are headed "{{heading}}". Rename or delete one.',
  SHEET_LETTERS_LOST: "Row {{line}} has letters that were lost on saving. Save the sheet as Excel or as CSV UTF-8.",
};

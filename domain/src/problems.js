// Every problem code with its English words, which the API sends and the app translates.
import { adminProblems } from "./admin/admin.problems.js";
import { booksProblems } from "./books/books.problems.js";
import { capacityProblems } from "./capacity/capacity.problems.js";
import { documentProblems } from "./documents/documents.problems.js";
import { hrProblems } from "./hr/hr.problems.js";
import { identityProblems } from "./identity/identity.problems.js";
import { profileProblems } from "./profiles/profiles.problems.js";
import { sheetProblems } from "./sheets/sheets.problems.js";
import { syncProblems } from "./sync/sync.problems.js";
import { taskProblems } from "./tasks/tasks.problems.js";
import { trainingProblems } from "./training/training.problems.js";
import { classroomProblems } from "./classroom/classroom.problems.js";
import { recordProblems } from "./records/records.problems.js";

export const PROBLEM_MESSAGES = {
  ...recordProblems,
  ...adminProblems,
  ...booksProblems,
  ...capacityProblems,
  ...documentProblems,
  ...hrProblems,
  ...identityProblems,
  ...profileProblems,
  ...sheetProblems,
  ...syncProblems,
  ...taskProblems,
  ...trainingProblems,
  ...classroomProblems,
};

export const problemMessage = ({ code, params }) =>
  PROBLEM_MESSAGES[code].replace(/\{\{(\w+)\}\}/g, (_, name) => params[name]);

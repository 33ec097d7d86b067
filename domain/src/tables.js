// Every synced table.
import { adminTables } from "./admin/admin.tables.js";
import { booksTables } from "./books/books.tables.js";
import { capacityTables } from "./capacity/capacity.tables.js";
import { documentTables } from "./documents/documents.tables.js";
import { hrTables } from "./hr/hr.tables.js";
import { profileTables } from "./profiles/profiles.tables.js";
import { taskTables } from "./tasks/tasks.tables.js";
import { trainingTables } from "./training/training.tables.js";
import { classroomTables } from "./classroom/classroom.tables.js";

export const TABLES = [
  ...adminTables,
  ...booksTables,
  ...capacityTables,
  ...documentTables,
  ...hrTables,
  ...profileTables,
  ...taskTables,
  ...trainingTables,
  ...classroomTables,
];

const byName = new Map(TABLES.map((definition) => [definition.table, definition]));

export const definitionOf = (table) => byName.get(table);

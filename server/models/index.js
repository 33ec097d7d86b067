import { defineAccountModels } from "./accounts.model.js";
import { defineClassroomModels } from "./classroom.model.js";
import { defineRecordModels } from "./records.model.js";

export const defineModels = (sequelize) => ({
  ...defineAccountModels(sequelize),
  ...defineRecordModels(sequelize),
  ...defineClassroomModels(sequelize),
});

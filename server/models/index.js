import { defineAccountModels } from "./accounts.model.js";
import { defineRecordModels } from "./records.model.js";

export const defineModels = (sequelize) => ({
  ...defineAccountModels(sequelize),
  ...defineRecordModels(sequelize),
});

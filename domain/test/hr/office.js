// The books' invented federation, with staff to look after it.
import { appraisalId, appraisalResponseId, newId, staffRecordId } from "../../src/index.js";
import { createWorld, supervisor, trainee } from "../books/world.js";

export const QUARTER = "2028-29 Q3";
export const colleague = { id: newId(), role: "trainee" };

export function createOffice() {
  const world = createWorld();
  world.rows.users = Object.entries({ Sita: trainee, Gita: colleague, Meena: supervisor }).map(([name, user]) => ({
    ...user,
    name,
    active: true,
  }));
  const hers = { user_id: trainee.id, quarter: QUARTER };
  return {
    ...world,
    kpi: (terms, actor = supervisor) =>
      world.save("kpis", { ...hers, name: "Meetings", target: 10, weight_pct: 100, ...terms }, actor),
    appraise: (fields, actor = supervisor) =>
      world.save("appraisals", { id: appraisalId(trainee.id, QUARTER), ...hers, ...fields }, actor),
    respond: (fields, actor = trainee) =>
      world.save("appraisal_responses", { id: appraisalResponseId(trainee.id, QUARTER), ...hers, ...fields }, actor),
    employ: (fields) =>
      world.save("staff_records", { id: staffRecordId(trainee.id), user_id: trainee.id, ...fields }, supervisor),
  };
}

/** The `[code, field]` of each problem that a write is refused for; none if it is accepted. */
export const faults = (write) =>
  write.then(
    () => [],
    (error) => error.problems.map(({ code, field }) => (field ? [code, field] : [code])),
  );

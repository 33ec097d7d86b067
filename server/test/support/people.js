import { currentQuestionnaire, newId } from "@cooperative-erp/domain";
import { upsert } from "./client.js";

/** Saves a new row with `fields`, and gives it. */
export async function add(client, table, fields) {
  const row = { id: newId(), ...fields };
  await client.save(upsert(table, row));
  return row;
}

export const addShg = (client, name) =>
  add(client, "cbos", { type: "SHG", name, village: "Rampur", formation_date: "2020-01-01" });

export const addMember = (client, shg, name) => add(client, "members", { cbo_id: shg.id, name, dob: "1990-01-01" });

/** An evaluation of an SHG or a member, with `score` for every answer. */
export function evaluate(client, subject, date, score) {
  const subject_type = subject.cbo_id ? "member" : "cbo";
  const { id: questionnaire, items } = currentQuestionnaire(subject_type);
  const answers = Object.fromEntries(items.map((item) => [item, score]));
  return add(client, "evaluations", { subject_type, subject_id: subject.id, date, questionnaire, answers });
}

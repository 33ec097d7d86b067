import { readRoster, Refusal } from "@cooperative-erp/domain";
import { pickSheet } from "../sheets/pickSheet";
import { addTrainees, previewRoster } from "./api";

/** Asks for a class list. Gives its `name` and `rows`, each with the `outcome` of adding it or its `problem`. */
export async function pickRoster(batchId) {
  const file = await pickSheet();
  if (!file) return undefined;
  const rows = readRoster(file.grid);
  const readable = rows.filter((row) => !row.problem);
  const answers = readable.length > 0 ? await previewRoster(batchId, readable) : [];
  const byRow = new Map(readable.map((row, index) => [row, answers[index]]));
  return { name: file.name, rows: rows.map((row) => ({ ...row, ...byRow.get(row) })) };
}

export async function addOneTrainee(batchId, trainee) {
  const [{ problem }] = await addTrainees(batchId, [trainee]);
  if (problem) throw new Refusal([{ ...problem, field: "phone" }]);
}

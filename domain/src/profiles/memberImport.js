// Works out what importing a member sheet would do, without saving anything.
import { typedIdProblem } from "../identity/typedId.js";
import { checkWrite } from "../records/checkWrite.js";
import { memoryView } from "../records/memoryView.js";
import { problem, Refusal, refusal } from "../records/problem.js";
import { definitionOf } from "../tables.js";
import { foldName, groupBy, newId, parseIdNumber } from "../values/index.js";
import { birthYearOf, nextSerial } from "./membership.js";
import { soundKeys } from "./soundKey.js";
import { holderOf, nextTermStart } from "./terms.js";

const soundOf = (text) => soundKeys(text).join("");
const shgKey = (name) => soundOf(foldName(name).replace(/\bshg\b|self help group|(?:स्वयं सहायता )?समूह/g, ""));

/** What tells namesakes apart. */
const marksOf = (member) => ({
  name: soundOf(member.name),
  id: member.id_number_hash,
  details: [soundOf(member.relative_name), birthYearOf(member)],
});

/** How sure it is that two sets of marks are one woman's: 0 for not at all, 1 for the name alone, then more. */
function likeness(one, other) {
  if (one.name !== other.name) return 0;
  if (one.id && other.id) return one.id === other.id ? Infinity : 0;
  const pairs = one.details.map((detail, index) => [detail, other.details[index]]).filter(([a, b]) => a && b);
  return pairs.every(([a, b]) => a === b) ? 1 + pairs.length : 0;
}

/** An SHG as it would stand, with the writes that would bring it there. */
async function openRoll(cbo, { view, actor, today }, isNew = false) {
  const tables = {
    cbos: isNew ? [] : [cbo],
    members: [...(await view.list("members", cbo.id))],
    office_bearers: [...(await view.list("office_bearers", cbo.id))],
  };
  const roll = { cbo, tables, writes: [], people: tables.members.map((member) => ({ marks: marksOf(member) })) };
  roll.add = async (table, payload) => {
    const { row } = await checkWrite(definitionOf(table), { payload, actor, today, view: memoryView(tables) });
    tables[table].push(row);
    roll.writes.push({ table, row });
    return row;
  };
  if (isNew) await roll.add("cbos", cbo);
  return roll;
}

/** Gives the function that finds, or starts, the roll of the SHG that a row names. */
async function rollFinder(rolls, context) {
  const { view, into } = context;
  const shgs = [];
  for (const cbo of into ? [] : await view.list("cbos")) {
    if (cbo.type === "SHG" && !cbo.attempt_id && (await view.reaches(cbo.id))) shgs.push(cbo);
  }
  const shgsByName = groupBy(shgs, (cbo) => shgKey(cbo.name));

  async function open(cbo, isNew) {
    if (!rolls.has(cbo.id)) rolls.set(cbo.id, await openRoll(cbo, context, isNew));
    return rolls.get(cbo.id);
  }

  return async ({ name, village, formation_date }) => {
    const key = shgKey(name);
    if (into && name && key !== shgKey(into.name)) throw refusal("ROW_OF_OTHER_SHG", undefined, { name });
    if (into) return open(into);
    if (!name) throw refusal("SHG_NOT_NAMED");
    const namesakes = shgsByName.get(key) ?? [];
    const fitting = namesakes.filter((cbo) => !village || soundOf(cbo.village) === soundOf(village));
    if (fitting.length > 1) throw refusal("SHG_NAME_SHARED", undefined, { name });
    if (fitting.length === 1) return open(fitting[0]);
    if (!village || !formation_date) throw refusal("SHG_NOT_FOUND", undefined, { name });
    const roll = await open({ id: newId(), type: "SHG", name, village, formation_date }, true);
    shgsByName.set(key, [...namesakes, roll.cbo]);
    return roll;
  };
}

async function idFields(entry, notes, { allowRealIds, keepId }) {
  if (!entry.id_number) return {};
  // A spreadsheet drops the zeros that a number starts with.
  const typed = /^\d{10,11}$/.test(entry.id_number) ? entry.id_number.padStart(12, "0") : entry.id_number;
  const fault = typedIdProblem(typed, { allowRealIds });
  if (!fault) return keepId(parseIdNumber(typed));
  if (fault.code !== "ID_NUMBER_IS_REAL") throw new Refusal([fault]);
  notes.push(problem("REAL_ID_LEFT_OUT", "id_number"));
  return {};
}

/** The person on the roll whom a row stands for. A name alone matches once, since namesakes are common. */
function findOnRoll(roll, marks) {
  const fits = roll.people
    .map((person) => ({ person, score: likeness(person.marks, marks) }))
    .filter(({ person, score }) => score > (person.line ? 1 : 0));
  return fits.sort((a, b) => b.score - a.score)[0]?.person;
}

async function addPost(roll, member, post, today) {
  const bearers = roll.tables.office_bearers;
  if (holderOf(bearers, post, today)) return [problem("POST_IS_HELD", "post", { post })];
  const from = nextTermStart({ cbo: roll.cbo, bearers, post, member, today });
  await roll.add("office_bearers", { id: newId(), cbo_id: roll.cbo.id, member_id: member.id, post, from });
  return [];
}

async function planRow(entry, findRoll, context) {
  const notes = [...entry.notes];
  if (entry.problems.length > 0) throw new Refusal(entry.problems);
  const roll = await findRoll(entry.shg);
  const values = { ...entry.member, ...(await idFields(entry, notes, context)) };
  const marks = marksOf(values);
  const known = findOnRoll(roll, marks);
  if (known) {
    const repeats = known.line ? [problem("ROW_REPEATED", undefined, { line: known.line })] : [];
    known.line ??= entry.line;
    return { outcome: "existing", cbo: roll.cbo, problems: repeats };
  }
  const serial = nextSerial(roll.tables.members);
  const member = await roll.add("members", { ...values, id: newId(), cbo_id: roll.cbo.id, serial });
  roll.people.push({ marks, line: entry.line });
  if (entry.post) notes.push(...(await addPost(roll, member, entry.post, context.today)));
  return { outcome: "new", cbo: roll.cbo, problems: notes };
}

/**
 * Gives `rows` to preview, each `new`, `existing` or in `error`, and `batches` of `{ cbo, writes }`, one an SHG.
 * Rows go `into` one SHG if it is given, and otherwise to the SHGs that they name.
 * `context` is `{ view, actor, today, into, allowRealIds, keepId(digits), onRow(count) }`.
 */
export async function planMemberImport(entries, context) {
  const rolls = new Map();
  const findRoll = await rollFinder(rolls, context);
  const rows = [];
  for (const entry of entries) {
    const shown = { line: entry.line, member: entry.member, post: entry.post };
    try {
      rows.push({ ...shown, ...(await planRow(entry, findRoll, context)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rows.push({ ...shown, outcome: "error", problems: error.problems });
    }
    await context.onRow?.(rows.length);
  }
  const gaining = [...rolls.values()].filter(({ writes }) => writes.some(({ table }) => table === "members"));
  return { rows, batches: gaining.map(({ cbo, writes }) => ({ cbo, writes })) };
}

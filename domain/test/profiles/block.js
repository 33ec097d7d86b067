// A block held in memory, written to through the same gate as the app and the server use.
import { checkDelete, checkWrite, definitionOf, memoryView, newId } from "../../src/index.js";

export const TODAY = "2027-01-06";

const person = (role) => ({ id: newId(), name: role, role, active: true });
export const [trainee, supervisor, secondSupervisor] = ["trainee", "supervisor", "supervisor"].map(person);

export function createBlock(viewOptions) {
  const tables = { users: [trainee, supervisor, secondSupervisor] };
  const view = memoryView(tables, viewOptions);
  const without = (table, id) => (tables[table] ?? []).filter((row) => row.id !== id);

  async function save(table, values, actor = trainee) {
    const payload = { id: newId(), ...values };
    const before = await view.get(table, payload.id);
    const { row } = await checkWrite(definitionOf(table), { payload, before, actor, today: TODAY, view });
    const stored = { ...row, created_by: before?.created_by ?? actor.id, updated_by: actor.id };
    tables[table] = [...without(table, row.id), stored];
    return stored;
  }

  async function remove(table, before, actor = trainee) {
    await checkDelete(definitionOf(table), { before, actor, today: TODAY, view });
    tables[table] = without(table, before.id);
  }

  const addCbo = (values) =>
    save("cbos", { type: "SHG", name: "Ganga SHG", village: "Rampur", formation_date: "2020-04-01", ...values });
  const addMember = (cbo, values) => save("members", { cbo_id: cbo.id, name: "Sunita Devi", ...values });
  const appoint = (cbo, member, post, term) =>
    save("office_bearers", { cbo_id: cbo.id, member_id: member.id, post, from: "2024-04-01", ...term });

  /** An SHG that is ready to submit. */
  async function addShg(values, size = 10) {
    const cbo = await addCbo(values);
    const members = [];
    for (let count = 1; count <= size; count += 1) members.push(await addMember(cbo, { name: `Member ${count}` }));
    const bearers = [await appoint(cbo, members[0], "president"), await appoint(cbo, members[1], "secretary")];
    return { cbo, members, bearers };
  }

  return { tables, view, save, remove, addCbo, addMember, appoint, addShg };
}

/** The codes that a write is refused with; none if it is accepted. */
export const refusedWith = (write) =>
  write.then(
    () => [],
    (error) => error.problems?.map(({ code }) => code) ?? Promise.reject(error),
  );

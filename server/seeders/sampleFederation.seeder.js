// A federation for the sample trainee to download and finish. Every person and number here is invented.
import {
  assignmentId,
  daysAfter,
  inDevanagari,
  keptIdFields,
  monthsAfter,
  newId,
  POSTS,
  practiceIdentity,
  practiceIdNumber,
  SHG_MAX_MEMBERS,
  SPECIMEN_CARDS,
} from "@cooperative-erp/domain";

const RELATIVES = "Ramesh Mohan Suresh Dinesh Rajesh Ashok Manoj Vijay Shankar Gopal Mahesh".split(" ");
/** These members carry specimen cards, so that eKYC can be tried at once. The first cards stay free for new members. */
const CARDS_IN_USE = SPECIMEN_CARDS.filter((card) => !card.always_fails).slice(-5);

function inventMember(cbo, serial, card, idSalt) {
  const seed = 100 + 31 * serial + cbo.name.length;
  const { name, birth_year } = card ?? practiceIdentity(practiceIdNumber(seed));
  const inHerScript = !card && serial % 4 === 0 ? inDevanagari : (text) => text;
  return {
    id: newId(),
    cbo_id: cbo.id,
    serial,
    name: inHerScript(name),
    relative_name: inHerScript(RELATIVES[seed % RELATIVES.length]),
    birth_year,
    ...(card && keptIdFields(card.id_number, idSalt)),
  };
}

export async function seedSampleFederation(tx, { trainee, villages, idSalt }) {
  async function addCbo(type, name, village, ageInMonths, details) {
    const formation_date = monthsAfter(tx.today, -ageInMonths);
    const cbo = await tx.put("cbos", {
      id: newId(),
      type,
      name,
      village,
      formation_date,
      meeting_frequency: "monthly",
      ...details,
    });
    await tx.put("assignments", { id: assignmentId(trainee.id, cbo.id), user_id: trainee.id, cbo_id: cbo.id });
    return cbo;
  }
  async function addMembers(cbo, count, cards = []) {
    const members = Array.from({ length: count }, (_, index) =>
      inventMember(cbo, index + 1, cards[count - 1 - index], idSalt),
    );
    await tx.putMany("members", members);
    return members;
  }
  const appoint = (cbo, members) =>
    tx.putMany(
      "office_bearers",
      members.map((member, place) => ({
        id: newId(),
        cbo_id: cbo.id,
        member_id: member.id,
        post: POSTS[place],
        from: cbo.formation_date,
      })),
    );

  const clf = await addCbo("CLF", "Sample Pragati CLF", villages[0], 12);
  const vo = await addCbo("VO", "Sample Ujala VO", villages[0], 24, { parent_id: clf.id });
  const inVo = { parent_id: vo.id, savings_amount: 100_00 };
  const full = await addCbo("SHG", "Sample Ganga SHG", villages[0], 36, inVo);
  const growing = await addCbo("SHG", "Sample Tulsi SHG", villages[1], 6, inVo);
  const members = await addMembers(full, SHG_MAX_MEMBERS, CARDS_IN_USE);
  await addMembers(growing, 8);
  await appoint(full, members.slice(0, 3));
  await appoint(vo, members.slice(3, 6));
  await appoint(clf, members.slice(6, 9));

  const tasks = [
    ["profile", "Check and submit the profile", full, 3],
    ["profile", "Add two members and the office bearers", growing, 7],
    ["meeting", "Record a meeting", full, 10],
  ];
  await tx.putMany(
    "tasks",
    tasks.map(([kind, title, cbo, days]) => ({
      id: newId(),
      assignee_id: trainee.id,
      kind,
      title: `${title}: ${cbo.name}`,
      target_type: "cbo",
      target_id: cbo.id,
      due: daysAfter(tx.today, days),
    })),
  );
}

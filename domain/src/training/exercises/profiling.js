// The exercises about profiles and identity. `setUp(world)` adds what she starts with, and gives the parts to mark.
import { SPECIMEN_CARDS } from "../../identity/practiceIds.js";
import { SHG_MIN_MEMBERS } from "../../profiles/membership.js";
import { POSTS } from "../../profiles/terms.js";
import { daysAfter } from "../../values/index.js";
import { PROFILE_FIELDS } from "../parts/profile.js";

const MEMBERS_TO_TYPE = 3;
const LEADERS = 3;
const THRICE = [0, 1, 2];

function profileParts(cbo, { parent, children, holders, members = [] }) {
  return [
    { kind: "profile", cbo, parent, children, fields: PROFILE_FIELDS },
    ...members,
    { kind: "bearers", cbo, holders, from: cbo.formation_date },
    { kind: "submission", cbo },
  ];
}

/** Adds an SHG with only its leaders, and names one of them for a federation's post. */
function addLeadingShg(world, place, details) {
  const group = world.addCbo("SHG", details);
  return { post: POSTS[place], group, member: world.random.pick(world.addMembers(group, LEADERS)) };
}

const formedLately = ({ day, random }) => ({ formation_date: daysAfter(day, -random.integer(40, 300)) });

const profileShg = {
  slug: "profile_shg",
  title: "Profile an SHG",
  steps: ["profile", "members", "bearers", "submit_profile"],
  setUp(world) {
    const parent = world.addCbo("VO");
    const cbo = world.inventCbo("SHG", formedLately(world));
    const all = world.inventMembers(cbo, SHG_MIN_MEMBERS);
    const [enteredForHer, members] = [all.slice(0, -MEMBERS_TO_TYPE), all.slice(-MEMBERS_TO_TYPE)];
    const holders = world.random.sample(enteredForHer, POSTS.length).map((member, at) => ({ post: POSTS[at], member }));
    return {
      parts: profileParts(cbo, { parent, holders, members: [{ kind: "members", cbo, members, enteredForHer }] }),
    };
  },
};

const profileVo = {
  slug: "profile_vo",
  title: "Profile a VO",
  steps: ["profile", "join_members", "bearers", "submit_profile"],
  setUp(world) {
    const parent = world.addCbo("CLF");
    const holders = THRICE.map((place) => addLeadingShg(world, place));
    const children = holders.map(({ group }) => group);
    return { parts: profileParts(world.inventCbo("VO", formedLately(world)), { parent, children, holders }) };
  },
};

const profileClf = {
  slug: "profile_clf",
  title: "Profile a CLF",
  steps: ["profile", "join_members", "bearers", "submit_profile"],
  setUp(world) {
    const children = THRICE.map(() => world.addCbo("VO"));
    const holders = children.map((vo, place) => addLeadingShg(world, place, { parent_id: vo.id }));
    return { parts: profileParts(world.inventCbo("CLF", formedLately(world)), { children, holders }) };
  },
};

const duplicateBearer = {
  slug: "duplicate_bearer",
  title: "Fix a duplicate office bearer",
  steps: ["find_duplicate", "bearers", "submit_profile"],
  needsIds: true,
  setUp(world) {
    const { random } = world;
    const [cbo, neighbour] = [world.addCbo("SHG"), world.addCbo("SHG")];
    const [successor, ...serving] = random.sample(world.addMembers(cbo, SHG_MIN_MEMBERS), POSTS.length + 1);
    const place = random.integer(0, POSTS.length - 1);
    const twice = world.add("members", { ...serving[place], id: world.nextId(), cbo_id: neighbour.id, serial: 1 });
    world.addBearers(neighbour, [twice]);
    world.addBearers(cbo, serving);
    const holders = POSTS.map((post, at) => ({ post, member: at === place ? successor : serving[at] }));
    return {
      parts: [
        { kind: "profile", cbo, fields: [] },
        { kind: "bearers", cbo, holders, cost: 60 },
        { kind: "submission", cbo },
      ],
    };
  },
};

const attachDocuments = {
  slug: "attach_documents",
  title: "Attach a resolution and proofs",
  steps: ["get_papers", "resolution", "id_proof", "address_proof"],
  slipCost: 35,
  setUp(world) {
    const { random } = world;
    const cbo = world.addCbo("SHG");
    const members = world.addMembers(cbo, SHG_MIN_MEMBERS);
    const [first, second] = random.sample(members, 2);
    const proofs = [
      { member: first, kind: "id_proof", proof_type: random.pick(["voter_card", "job_card"]) },
      { member: second, kind: "address_proof", proof_type: random.pick(["utility_bill", "tax_receipt"]) },
    ];
    return { parts: [{ kind: "documents", cbo, members, proofs }] };
  },
};

const ekyc = {
  slug: "ekyc",
  title: "Check identities with eKYC",
  steps: ["ekyc_matched", "ekyc_partial", "ekyc_failed"],
  slipCost: 35,
  needsIds: true,
  setUp(world) {
    const cbo = world.addCbo("SHG");
    const { id_number, name, birth_year } = SPECIMEN_CARDS.find((card) => card.always_fails);
    // One to spare, in case she is the card's namesake.
    const [plain, mistyped, third] = world.inventMembers(cbo, 4).filter((member) => member.name !== name);
    const unregistered = { ...third, id_number, name, birth_year };
    const onRecord = [
      plain,
      { ...mistyped, birth_year: mistyped.birth_year - world.random.integer(2, 9) },
      unregistered,
    ];
    for (const member of onRecord) world.add("members", member);
    const checks = [
      { member: plain, status: "matched", step: "ekyc_matched" },
      { member: mistyped, status: "matched", step: "ekyc_partial" },
      { member: unregistered, status: "unverified", step: "ekyc_failed" },
    ];
    return { parts: [{ kind: "ekyc", cbo, checks }] };
  },
};

// The new savings amount is in no paper, so the only way to it is through the conflict.
const resolveConflict = {
  slug: "resolve_conflict",
  title: "Work offline and resolve a conflict",
  steps: ["go_offline", "new_account", "keep_both"],
  slipCost: 55,
  setUp(world) {
    const cbo = world.addCbo("SHG");
    world.addMembers(cbo, SHG_MIN_MEMBERS);
    const [bank_account, outdated] = ["3", "6"].map((first) => first + world.random.digits(11));
    const savings_amount = cbo.savings_amount + world.random.rupees(10, 60, 10);
    const right = { ...cbo, bank_account, savings_amount };
    const steps = { bank_account: "new_account", savings_amount: "keep_both" };
    return {
      parts: [{ kind: "profile", cbo: right, fields: Object.keys(steps), steps }],
      papers: [
        { title: "bank_passbook", subject: cbo.name, fields: [["bank_account", bank_account]] },
        { title: "colleague_note", subject: cbo.name, note: "colleague_note" },
      ],
      secondDevice: { cbo, field: "bank_account", theirs: { bank_account: outdated, savings_amount } },
    };
  },
};

export const profiling = { profileShg, profileVo, profileClf, duplicateBearer, attachDocuments, ekyc, resolveConflict };

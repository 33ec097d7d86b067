// Five phones running the app's own store and sync code against the real server, while everything goes wrong.
import assert from "node:assert/strict";
import { createRandom, stableId } from "@cooperative-erp/domain";
import { signInByApi } from "../../../e2e/support/api.js";
import { PHONES } from "../../../e2e/support/server.js";
import { createPhone, settle } from "../support/phone.js";
import { newMeeting, runningLoan, saveGroup } from "../support/scenes.js";
import { checkOutcome } from "./checkOutcome.js";
import { createNetwork } from "./network.js";
import { attempt, createPeople, reopen } from "./people.js";
import { createPromises } from "./promises.js";

const STEPS = 260;
const DAY_MS = 86_400_000;
// One trainee has two phones, and so has the supervisor.
const NUMBERS = [PHONES.trainee, PHONES.trainee, PHONES.otherTrainee, PHONES.supervisor, PHONES.supervisor];
const WEIGHTS = {
  ...{
    meet: 5,
    repay: 3,
    formGroup: 1,
    editOwn: 6,
    deleteDraft: 1,
    openForm: 2,
    editShared: 8,
    removeGroup: 1,
    repair: 6,
  },
  ...{ sync: 9, deliver: 40, drop: 7, repeat: 3, skewClock: 1, fillStorage: 2, killSoon: 4, reassign: 1 },
};
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

/** Two SHGs with a running loan and a draft meeting each, on every phone. */
async function setScene(phones, promises) {
  const supervisor = phones.at(-1);
  const groups = [await saveGroup(supervisor), await saveGroup(supervisor)];
  for (const group of groups) {
    const writes = runningLoan(group);
    const draft = newMeeting(group, { status: "draft" });
    await supervisor.store.saveRecords([...writes, { table: "meetings", row: draft }]);
    group.loanId = writes[1].row.id;
    [...writes, ...group.members.slice(1).map((row) => ({ table: "members", row }))].forEach((write) =>
      promises.saved(null, write),
    );
    promises.share("cbos", group.cbo.id);
    promises.share("members", group.members[0].id);
    promises.share("meetings", draft.id);
  }
  await supervisor.sync();
  return groups;
}

/** Runs one seed, and throws if a promise was broken. Gives how often each kind of event happened. */
export async function simulate(server, seed, options = {}) {
  const [random, promises, events, crashes] = [createRandom(seed), createPromises(), {}, []];
  const tally = (name) => (events[name] = (events[name] ?? 0) + 1);
  const network = createNetwork(random, options);
  const phones = [];
  for (const number of NUMBERS)
    phones.push(Object.assign(await (await createPhone(server)).signIn(number), { number }));
  const groups = await setScene(phones, promises);
  const office = await signInByApi(server, PHONES.supervisor);

  const assignment = ({ session: { user } }, { cbo }, withdrawn) => [
    "assignments",
    { id: stableId("assignment", user.id, cbo.id), user_id: user.id, cbo_id: cbo.id, withdrawn },
  ];
  const assignAll = () =>
    office.save(...phones.slice(1, 3).flatMap((phone) => groups.map((group) => assignment(phone, group, false))));
  const syncAll = async ({ device }) => device.sync().then(() => device.download(groups.map(({ cbo }) => cbo.id)));
  await assignAll();
  for (const phone of phones) {
    await syncAll(phone);
    phone.network = (config, send) => (config.url.startsWith("/auth/") ? send() : network.attach(config, send));
  }

  const restores = random.chance(30);
  const people = createPeople({ random, promises, groups, tally, restores });
  const onTheWire = (fate) => () => network.isQuiet() || fate();
  const actions = {
    ...people,
    sync: (phone) => void syncAll(phone).catch((error) => error.problems || crashes.push(error)),
    deliver: onTheWire(network.deliver),
    drop: onTheWire(network.drop),
    repeat: onTheWire(network.repeat),
    async skewClock(phone) {
      phone.clockOffset = random.pick([0, 0, 3 * DAY_MS, 365 * DAY_MS, DAY_MS - Date.now()]);
      await attempt(phone, phone.sessions.checkWindow());
    },
    fillStorage: ({ disk }) =>
      (disk.capacity = disk.capacity === Infinity ? disk.bytes + random.integer(0, 4000) : Infinity),
    killSoon: ({ disk }) => (disk.killAfter = random.integer(0, 14)),
    reassign: () => restores || office.save(assignment(phones[2], random.pick(groups), random.chance(50))),
  };

  const [backUpAt, restartAt] = [random.integer(0, STEPS / 2 - 1), random.integer(STEPS / 2, STEPS - 1)];

  let backup;
  for (let step = 0; step < STEPS; step++) {
    if (step === backUpAt && restores) backup = await server.backUp();
    if (step === restartAt) await (restores ? server.restore(backup) : server.restart());
    const name = random.pick(DECK);
    await actions[name](random.pick(phones));
    await settle();
    for (const phone of phones.filter(({ run, session }) => run.isDead || !session.user)) {
      tally("killed");
      await reopen(phone);
    }
  }

  // Things calm down: what is on the wire arrives, and everyone works through her Sync tab.
  for (const phone of phones) phone.run.kill();
  while (!network.isQuiet()) await network.deliver();
  await assignAll();
  for (const phone of phones) await reopen(Object.assign(phone, { network: undefined, clockOffset: 0 }));
  for (const phone of phones) await syncAll(phone);
  for (const phone of phones) {
    await syncAll(phone);
    for (let round = 0; (await phone.ops()).length > 0; round++) {
      assert.ok(
        round < 50,
        `Stuck on ${JSON.stringify((await phone.ops()).map(({ table, state, problems }) => [table, state, problems]))}`,
      );
      await people.repair(phone);
      await phone.sync();
    }
  }
  for (const phone of phones) await phone.sync();
  assert.deepEqual(crashes, []);
  await checkOutcome({ office, phones, promises, groups });
  return events;
}

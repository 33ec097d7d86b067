// Devices that save meetings and upload files while a drill breaks things, and remember what was acknowledged.
import assert from "node:assert/strict";
import { setTimeout as pause } from "node:timers/promises";
import { daysAfter, newId } from "@cooperative-erp/domain";
import { openContext } from "../../server/context.js";
import { sessionFor } from "../../server/services/auth.service.js";
import { writeRecords } from "../../server/services/records.service.js";
import { createUser, listUsers } from "../../server/services/users.service.js";
import { clientFor, upsert } from "../../server/test/support/client.js";
import { aMeeting, aResolution, anShg, FORMED_ON, uploadForm } from "../../server/test/support/rows.js";

const MAX_TRIES = 600;
const SAVINGS = 100_00;

/** Sessions for the sample supervisor and for new trainees, made directly in a started installation. */
async function signUp(installation, count) {
  const ctx = await openContext(installation);
  const [supervisor] = await listUsers(ctx, { role: "supervisor" });
  const sessions = await writeRecords(ctx, { blockId: supervisor.block_id }, async (tx) => {
    const users = [supervisor];
    for (let number = 0; number < count; number += 1) {
      users.push(await createUser(ctx, { phone: String(8e9 + number), name: `Device ${number}`, role: "trainee" }, tx));
    }
    return users.map((user) => sessionFor(ctx, { user, block: tx.block }));
  });
  await ctx.db.close();
  return sessions;
}

/** `urls()` gives the API processes to try, in turn. A request is repeated unchanged until one answers it. */
export async function createFleet(installation, urls, { size, paceMs }) {
  const [supervisor, ...trainees] = await signUp(installation, size);
  const tally = { meetings: 0, files: 0, unreachable: 0, unavailable: 0 };
  let turn = 0;
  let isWorking = true;

  async function insist(session, request) {
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      const reply = await request(clientFor(urls()[turn++ % urls().length], session)).catch(() => undefined);
      if (reply && reply.status !== 503) {
        assert.ok(reply.status < 300, `Unexpected reply: ${JSON.stringify(reply.body)}`);
        return reply;
      }
      tally[reply ? "unavailable" : "unreachable"] += 1;
      await pause(paceMs);
    }
    throw new Error("The server did not come back");
  }

  async function save(session, ops) {
    const { results } = (await insist(session, (client) => client.push(ops))).data;
    const expected = ops.map(({ id, version }) => ({ id, status: "ok", version: version + 1 }));
    assert.deepEqual(results, expected, "An op was refused, or applied twice");
  }

  async function work({ session, shg, meetings, files }) {
    await pause(Math.random() * paceMs);
    await save(session, shg.ops);
    for (let round = 1; isWorking; round += 1) {
      const meeting = aMeeting(shg, { date: daysAfter(FORMED_ON, round), savings: SAVINGS });
      await save(session, [upsert("meetings", { ...meeting, status: "draft" }), upsert("meetings", meeting, 1)]);
      meetings.push(meeting.id);
      tally.meetings += 1;
      if (round % 3 === 0) {
        const [document, bytes] = [aResolution(shg.cbo), Buffer.from(`%PDF-1.7\n${newId().repeat(500)}`)];
        const { data } = await insist(session, (client) => client.post("/documents", uploadForm(document, bytes)));
        files.push({ key: data.remote_key, bytes });
        tally.files += 1;
      }
      await pause(paceMs);
    }
  }

  // One cursor followed from start to end, across processes and failures: a row that it skips is never seen.
  const seen = new Map();
  let since = "0";
  async function catchUp() {
    for (let more = true; more;) {
      const { data } = await insist(supervisor, (client) => client.get(`/sync/pull?since=${since}&limit=300`));
      for (const change of data.changes) seen.set(change.row_id, change);
      ({ more, next_since: since } = data);
    }
  }
  async function watch() {
    for (; isWorking; await pause(100)) await catchUp();
  }

  async function check({ session, shg, meetings, files }) {
    for (const id of meetings) assert.equal(seen.get(id)?.version, 2, "An acknowledged meeting was lost or skipped");
    for (const { id } of shg.members) assert.ok(seen.has(id), "A pull skipped a member");
    const { ledger_entries } = (await insist(session, (client) => client.get(`/cbos/${shg.cbo.id}/books`))).data;
    const held = ledger_entries.filter(({ account }) => account === "savings_held");
    const total = held.reduce((sum, { credit }) => sum + credit, 0);
    assert.equal(total, meetings.length * shg.members.length * SAVINGS, "The books hold too much or too little");
    for (const { key, bytes } of files) {
      assert.deepEqual((await insist(session, (client) => client.get(`/documents/${key}`))).body, bytes);
    }
  }

  const devices = trainees.map((session) => ({ session, shg: anShg(), meetings: [], files: [] }));
  let failure;
  const underWay = Promise.all(
    [watch(), ...devices.map(work)].map((task) => task.catch((error) => (failure ??= error))),
  );

  return {
    tally,
    /** Waits until one of the tally's counts has grown by `more`. */
    async until(name, more) {
      const [goal, deadline] = [tally[name] + more, Date.now() + 120_000];
      for (; tally[name] < goal && !failure; await pause(5)) assert.ok(Date.now() < deadline, `No more ${name}`);
      if (failure) throw failure;
    },
    /** Stops the work and checks every acknowledgement against the server. */
    async finish() {
      isWorking = false;
      await underWay;
      if (failure) throw failure;
      await catchUp();
      for (const device of devices) await check(device);
      return (
        `${tally.meetings} meetings and ${tally.files} files from ${size} devices are each there once, ` +
        `after ${tally.unreachable} unanswered requests and ${tally.unavailable} answered 503.`
      );
    },
  };
}

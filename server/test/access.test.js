// Every route and every table, as each role, as another trainee, from another block and signed out.
import { loadModuleCatalogue, memoryView, newId, TABLES } from "@cooperative-erp/domain";
import { afterAll, describe, expect, test } from "vitest";
import { API_ROUTERS } from "../routes/index.js";
import { lockForWriting } from "../services/records.service.js";
import { accessTable, EVERYONE } from "./support/accessTable.js";
import { seatBatch } from "./support/classroom.js";
import { clientFor, deletion, PHONES, startTestServer, upsert } from "./support/index.js";
import { aCbo, anShg, aResolution, uploadForm } from "./support/rows.js";

const REFUSALS = [401, 403, 404];
const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.close())));

async function startScene() {
  const server = await startTestServer();
  servers.push(server);
  const people = {
    admin: await server.signIn(PHONES.admin),
    supervisor: await server.signIn(PHONES.supervisor),
    outsider: await server.signIn(PHONES.otherSupervisor),
    owner: await server.newTrainee(),
    classmate: await server.newTrainee(),
    signedOut: clientFor(server.url, {}),
  };
  const shg = anShg();
  await people.owner.save(...shg.ops);
  return { server, people, ...shg, ownerId: people.owner.user.id, blockId: people.owner.user.block_id };
}

describe("routes", async () => {
  const scene = await startScene();
  const { server, people, cbo, members, blockId, ownerId } = scene;
  const file = Buffer.from("%PDF-1.7\nA resolution");
  const document = (await people.owner.post("/documents", uploadForm(aResolution(cbo), file))).data;
  const { batch, trainees } = await seatBatch(people.supervisor, 2);
  const [spareId, leaverId] = trainees.map(({ id }) => id);
  const [{ id: moduleId }] = await loadModuleCatalogue(memoryView({}));
  const table = accessTable({ ...scene, moduleId, file, document, batchId: batch.id, spareId, leaverId });

  test("each is in the access table and in the API's description", async () => {
    const served = API_ROUTERS.flatMap((router) => router.stack).flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
    const { paths } = (await server.call("GET", "/docs/openapi.json")).body;
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`),
    );
    expect(Object.keys(table).sort()).toEqual(served.sort());
    expect(described.sort()).toEqual(served);
  });

  test.each(Object.keys(table))("%s", async (route) => {
    const [allowed, { query, body, ...params } = {}] = table[route];
    const [method, pattern] = route.split(" ");
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    const send = (who, more) => people[who].send(method, `${path}?${new URLSearchParams({ ...query, ...more })}`, body);

    for (const who of EVERYONE.filter((one) => !allowed.includes(one))) {
      const reply = await send(who);
      // The rules cannot tell a record of another block from one that does not exist.
      const isUnknown = who === "outsider" && reply.status === 422 && reply.body.code !== "VALIDATION_ERROR";
      if (who === "signedOut") expect(reply.status, who).toBe(401);
      else if (!isUnknown) expect(REFUSALS, `${who} got ${JSON.stringify(reply.body)}`).toContain(reply.status);
    }
    if (allowed !== EVERYONE) expect((await send("outsider", { block: blockId })).status).toBe(403);

    for (const who of allowed) {
      const reply = await send(who);
      expect([401, 403, 500, 503], `${who} got ${JSON.stringify(reply.body)}`).not.toContain(reply.status);
      if (method === "GET" && allowed !== EVERYONE) expect(reply.status, who).toBe(200);
      const secrets = { classmate: [cbo.id, members[0].id], outsider: [cbo.id, members[0].id, ownerId] }[who] ?? [];
      for (const secret of secrets) expect(JSON.stringify(reply.body), who).not.toContain(secret);
    }
  });
});

describe("tables", async () => {
  const { server, people, cbo, members, ownerId, blockId } = await startScene();
  const STRANGERS = {
    cbo: ["classmate", "outsider"],
    user: ["classmate", "outsider"],
    block: ["outsider"],
    global: [],
  };
  const SERVER_OR_STAFF_ONLY = ["block", "global"];

  /** Stores a row of the owner's directly, so that every table is tried whatever its fields. */
  async function plant({ table, scope }) {
    const owners = { cbo_id: cbo.id, owner_type: "cbo", owner_id: cbo.id, user_id: ownerId, assignee_id: ownerId };
    const row = { id: newId(), ...owners, borrower_type: "member", borrower_id: members[0].id, name: "Planted" };
    if (table === "cbos") return cbo;
    await server.ctx.db.transact(async (transaction) => {
      const changeSet = await lockForWriting(server.ctx, { blockId, holdsGlobal: true }, transaction);
      changeSet.stage(table, row, { home: { cbo: cbo.id, user: ownerId }[scope], actorId: ownerId });
      await changeSet.store();
    });
    return row;
  }

  test.each(TABLES)("$table", async (definition) => {
    const { table, scope, mayRead } = definition;
    const row = await plant(definition);
    for (const who of EVERYONE.filter((one) => one !== "signedOut")) {
      const client = people[who];
      const isStranger = STRANGERS[scope].includes(who);
      const maySee = !isStranger && mayRead({ actor: client.user, row });
      const isPulled = (await client.pull()).changes.some(({ row_id }) => row_id === row.id);
      const history = await client.get(`/records/${table}/${row.id}/history`);
      expect([isPulled, history.status], who).toEqual([maySee, maySee ? 200 : 404]);

      if (!isStranger && !(SERVER_OR_STAFF_ONLY.includes(scope) && client.user.role === "trainee")) continue;
      // A stale version would otherwise be answered with the server's copy.
      const attempts = [upsert(table, row, 1), deletion(table, row.id, 1), ...(maySee ? [] : [upsert(table, row, 7)])];
      for (const op of attempts) expect((await client.push([op])).data.results[0].status, who).toBe("rejected");
    }
  });

  test("naming a CBO in a pull does not bring it", async () => {
    for (const who of ["classmate", "outsider"]) {
      const { changes } = await people[who].pull(0, { cbos: cbo.id });
      expect(changes.filter(({ home }) => home === cbo.id)).toEqual([]);
    }
  });

  test("a CBO's id cannot be taken over as a new row", async () => {
    for (const who of ["classmate", "outsider"]) {
      const { data } = await people[who].push([upsert("cbos", aCbo({ id: cbo.id }))]);
      expect(data.results[0].code).toBe("OUT_OF_SCOPE");
    }
  });

  test("only an admin sets loan products, which every block then gets", async () => {
    const product = { id: newId(), name: "Dairy", rate_pct: 9, max_amount: 100_000, max_term_months: 12 };
    for (const who of ["owner", "supervisor"]) {
      expect((await people[who].push([upsert("loan_products", product)])).data.results[0].code).toBe("FORBIDDEN");
    }
    await people.admin.save(upsert("loan_products", product));
    expect(await people.outsider.rows("loan_products")).toContainEqual(expect.objectContaining(product));
  });
});

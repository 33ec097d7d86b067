import { readPlacePaths, villagesOf } from "@cooperative-erp/domain";
import { afterEach, beforeEach, expect, test } from "vitest";
import { deletion, PHONES, startTestServer } from "./support/index.js";

let server, admin;
beforeEach(async () => {
  server = await startTestServer();
  admin = await server.signIn(PHONES.admin);
});
afterEach(() => server.close());

const patch = (path, body) => admin.send("PATCH", path, body);
const refusalOf = async (reply) => (await reply).body.code;
const HEADINGS = ["State", "District", "Block", "Gram Panchayat", "Village"];

test("an account is added, promoted and deactivated", async () => {
  const asha = { name: "Asha", phone: "7000000001", role: "trainee" };
  const { id } = (await admin.post("/users", asha)).data;
  expect(await refusalOf(admin.post("/users", asha))).toBe("PHONE_TAKEN");
  await patch(`/users/${id}`, { role: "supervisor" });
  const client = await server.signIn(asha.phone);
  expect(client.user).toMatchObject({ id, role: "supervisor" });
  await patch(`/users/${id}`, { active: false });
  expect((await client.get("/users")).status).toBe(401);
});

test("the last admin stays", async () => {
  const self = `/users/${admin.user.id}`;
  expect(await refusalOf(patch(self, { active: false }))).toBe("LAST_ADMIN");
  expect(await refusalOf(patch(self, { role: "trainee" }))).toBe("LAST_ADMIN");
  await admin.post("/users", { name: "Asha", phone: "7000000001", role: "admin" });
  expect((await patch(self, { role: "trainee" })).data.role).toBe("trainee");
});

test("an import adds each place once, and its block can be worked in", async () => {
  const paths = readPlacePaths([
    HEADINGS,
    ["practice state", "Nadi", "Tal", "Ghat", "Amba"],
    ["Practice State", "NADI", "Tal", "Ghat", "Bela"],
  ]);
  expect((await admin.post("/places/import", { paths })).data).toEqual({ added: 5 });
  expect((await admin.post("/places/import", { paths })).data).toEqual({ added: 0 });
  const places = await admin.rows("places");
  const block = places.find(({ name }) => name === "Tal").id;
  expect(villagesOf(places, block).map(({ name }) => name)).toEqual(["Amba", "Bela"]);
  await admin.post("/users", { name: "Asha", phone: "7000000001", role: "supervisor", block });
  expect((await server.signIn("7000000001")).user.block_id).toBe(block);
});

test("a row that skips a level is named", () => {
  expect(() => readPlacePaths([HEADINGS, ["A", "B", "", "D", "E"]])).toThrow(
    expect.objectContaining({ problems: [{ code: "PLACE_ROW_GAP", params: { line: 2 } }] }),
  );
});

test("places are renamed and retired, but not while in use", async () => {
  const places = await admin.rows("places");
  const { id, parent_id } = places.find(({ name }) => name === "Rampur");
  expect(await refusalOf(patch(`/places/${id}`, { name: "sitapur" }))).toBe("NAME_TAKEN");
  expect(await refusalOf(admin.post("/places", { name: "Lane", parent_id: id }))).toBe("PLACE_IN_VILLAGE");
  expect(await refusalOf(patch(`/places/${parent_id}`, { retired: true }))).toBe("PLACE_HOLDS_PLACES");
  expect(await refusalOf(patch(`/places/${admin.user.block_id}`, { retired: true }))).toBe("BLOCK_HAS_USERS");
  expect((await patch(`/places/${id}`, { name: "Old Rampur", retired: true })).data).toMatchObject({
    name: "Old Rampur",
    retired: true,
  });
});

test("a loan product cannot be deleted", async () => {
  const [{ id, version }] = await admin.rows("loan_products");
  expect((await admin.push([deletion("loan_products", id, version)])).data.results[0].status).not.toBe("ok");
});

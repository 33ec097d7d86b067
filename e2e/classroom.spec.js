import { newId } from "@cooperative-erp/domain";
import { CLASS, signInBySlip, startBatch } from "./support/classroom.js";
import { expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { box, button, createCbo, goHome, openTab, shown } from "./support/profiles.js";

const onLaptop = { viewport: LAPTOP_SCREEN };
const confirm = (page, name) => button(page.getByRole("dialog"), name).click();

test("a trainer sets a class up, hands out a slip and a code, and resets a trainee", async ({ device, api }) => {
  const trainer = await device(PHONES.supervisor, onLaptop);
  await startBatch(trainer, { name: "April", exercises: ["Enter a cut-off"] });
  const phone = await device();
  await signInBySlip(trainer, phone, CLASS[0]);
  await expect(shown(phone, "Enter a cut-off")).toBeVisible();

  await openTab(trainer, "Course");
  await button(trainer, "Change course").click();
  await trainer.getByRole("checkbox", { name: "Profile a VO" }).check();
  await button(trainer, "Save batch").click();
  await button(trainer, "Update their tasks").click();
  await expect(shown(trainer, "The class is ready")).toBeVisible();
  const asha = await api(CLASS[0].phone);
  expect(await asha.rows("tasks")).toHaveLength(2);

  const before = await asha.get("/cbos/assigned");
  await openTab(trainer, "Trainees");
  await button(trainer, /Asha Devi/).click();
  await button(trainer, "Reset her training").click();
  await confirm(trainer, "Reset her training");
  await expect(shown(trainer, "Asha Devi has a new practice set")).toBeVisible();
  const after = await asha.get("/cbos/assigned");
  expect(after).toHaveLength(before.length);
  expect(after.filter(({ id }) => before.some((old) => old.id === id))).toEqual([]);

  await asha.post("/auth/otp/request", { phone: CLASS[1].phone });
  await button(trainer, "Sign-in codes").click();
  await expect(shown(trainer, CLASS[1].name)).toBeVisible();
  await expect(shown(trainer, /^\d{3} \d{3}$/).first()).toBeVisible();
});

test("a block's reset clears a phone that was offline, and undoing it brings her work back", async ({
  device,
  api,
}) => {
  const server = await api(PHONES.trainee);
  const cbo = { id: newId(), type: "SHG", name: "Ganga", village: "Rampur", formation_date: "2020-01-01" };
  await server.save(["cbos", { ...cbo, status: "draft" }]);
  const namesOnServer = async () => (await server.rows("cbos")).map(({ name }) => name).sort();
  const phone = await device(PHONES.trainee);
  await goOffline(phone);
  await createCbo(phone, { name: "Jyoti" });

  const admin = await device(PHONES.admin, onLaptop);
  await button(admin, "Reset a block").click();
  await expect(button(admin, "Reset this block")).toBeDisabled();
  await box(admin, "Type the block's name").fill("practice block");
  await button(admin, "Reset this block").click();
  await expect(button(admin, "Undo the reset")).toBeVisible();

  await goOnline(phone);
  await goHome(phone, "Sync");
  await button(phone, "Sync now").click();
  await expect(shown(phone, /was reset/).first()).toBeVisible();
  expect(await namesOnServer()).toEqual([]);

  await button(admin, "Undo the reset").click();
  await confirm(admin, "Undo the reset");
  await expect(shown(admin, "The records are back")).toBeVisible();
  await button(phone, "Sync now").click();
  await expect.poll(namesOnServer).toEqual(["Ganga", "Jyoti"]);
});

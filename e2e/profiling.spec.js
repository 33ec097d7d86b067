import { keptIdFields, PROBLEM_MESSAGES, SPECIMEN_CARDS } from "@cooperative-erp/domain";
import { chooseFile, denyCamera } from "./support/camera.js";
import { expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import {
  addBearer,
  addMembers,
  box,
  button,
  createCbo,
  downloadAll,
  fillMember,
  goHome,
  openCbo,
  openTab,
  profileStatus,
  shgRows,
  shown,
  submitProfile,
  syncDevice,
} from "./support/profiles.js";

const [CARD] = SPECIMEN_CARDS;
const csvFile = (lines) => ({ name: "members.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) });
const bearerRow = (page, post) => page.getByTestId(`bearer-${post}`).filter({ visible: true });

async function removeFromDevice(page, name) {
  await button(page, `Remove: ${name}`).click();
  await button(page, "Remove").click();
}

async function traineeWith({ api, device }, ...shgs) {
  await (await api(PHONES.trainee)).save(...shgs.flatMap(({ pairs }) => pairs));
  const page = await device(PHONES.trainee);
  await downloadAll(page);
  return page;
}

test("Acceptance 2: a 21st member is blocked; a draft outlives a restart, and holds no ID number", async ({
  api,
  device,
}) => {
  const page = await traineeWith({ api, device }, shgRows("Ganga SHG", { size: 20 }));
  await openCbo(page, "Ganga SHG", "Members");
  await button(page, "Add member").click();
  await fillMember(page, { name: "कमला बाई", born: "1979", id: CARD.id_number });
  await expect(box(page, "ID number")).toHaveValue(`XXXX XXXX ${CARD.id_number.slice(-4)}`);
  await button(page, "Save").click();
  await expect(shown(page, /Member limit reached/)).toBeVisible();

  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(CARD.id_number);
  await page.reload();
  await expect(box(page, "Name")).toHaveValue("कमला बाई");
  await expect(box(page, "ID number")).toHaveValue(/^XXXX XXXX/);
  await openCbo(page, "Ganga SHG", "Members");
  await expect(shown(page, "20 of 20 members")).toBeVisible();
});

test("Acceptance 3: a bearer with the same ID in a third SHG is red, with a reason, and Submit is disabled", async ({
  api,
  device,
}) => {
  const page = await traineeWith({ api, device }, ...["A", "B", "C"].map((letter) => shgRows(`SHG ${letter}`)));
  await goOffline(page);
  for (const [name, post] of [
    ["SHG A", "President"],
    ["SHG B", "Secretary"],
    ["SHG C", "Treasurer"],
  ]) {
    await openCbo(page, name);
    await addMembers(page, [{ name: CARD.name, id: CARD.id_number }]);
    await addBearer(page, post, CARD.name);
  }
  await expect(bearerRow(page, "treasurer")).toContainText("the same ID number is also President of SHG A");
  await expect(bearerRow(page, "treasurer").locator("..")).toHaveCSS("background-color", "rgb(254, 242, 242)");
  await expect(button(page, "Submit for review")).toBeDisabled();
  await expect(button(page, "Override")).toBeHidden();

  await openCbo(page, "SHG A");
  await button(page, "Past terms (1)").click();
  await expect(bearerRow(page, "president")).toContainText([CARD.name, "Member 1"]);

  await goHome(page, "CBOs");
  await button(page, "Download").click();
  await removeFromDevice(page, "SHG A");
  await expect(shown(page, PROBLEM_MESSAGES.UNSENT_WORK).last()).toBeVisible();
  await expect(shown(page, /^On this device$/)).toHaveCount(3);
});

test("a duplicate in a CBO that she has not downloaded stops Submit until a supervisor overrides it", async ({
  api,
  device,
}) => {
  const other = await api(PHONES.otherTrainee);
  const [far, near] = [shgRows("Far SHG"), shgRows("Near SHG")];
  for (const { members } of [far, near]) Object.assign(members[0], keptIdFields(CARD.id_number, other.id_salt));
  await other.save(...far.pairs);
  const page = await traineeWith({ api, device }, near);
  await openCbo(page, "Near SHG");
  await expect(bearerRow(page, "president")).toContainText("President of Far SHG");
  await expect(button(page, "Submit for review")).toBeDisabled();

  const desk = await device(PHONES.supervisor);
  await button(desk, /Review profiles/).click();
  await openTab(desk, /Duplicate bearers/);
  await button(desk, /Near SHG SHG/).click();
  await button(desk, "Override").click();
  await box(desk, "Reason").fill("She is moving village");
  await desk.getByRole("dialog").getByRole("button", { name: "Override" }).click();
  await expect(bearerRow(desk, "president")).toContainText("She is moving village");
  await syncDevice(desk);
  await syncDevice(page);
  await openCbo(page, "Near SHG");
  await submitProfile(page);
});

test("Acceptance 11: completing one of three assigned tasks changes the counts; a download resumes", async ({
  api,
  device,
}) => {
  const shgs = ["Ganga", "Kosi", "Tulsi"].map((name) => shgRows(`${name} SHG`));
  await (await api(PHONES.supervisor)).save(...shgs.flatMap(({ pairs }) => pairs));
  const page = await device(PHONES.trainee);
  const desk = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  await button(desk, /Give trainees CBOs/).click();
  await desk.getByRole("checkbox", { name: /^Trainee/ }).click();
  await desk.getByRole("checkbox", { name: "Select all (3)" }).click();
  await button(desk, "Assign").click();
  await expect(button(desk, /^Withdraw/)).toHaveCount(3);

  await syncDevice(page);
  await openTab(page, "Tasks");
  await expect(button(page, "Pending: 3")).toBeVisible();
  await button(page, "Mark done: Complete the profile: Kosi SHG").click();
  await expect(button(page, "Pending: 2")).toBeVisible();
  await expect(button(page, "Done: 1")).toBeVisible();

  await page.context().route(`**/cbos/${shgs[2].cbo.id}/bundle*`, (route) => route.abort());
  await openTab(page, "CBOs");
  await button(page, "Download").click();
  await page.getByRole("checkbox", { name: /^Select all/ }).click();
  await button(page, /^Download 3/).click();
  await expect(shown(page, "The download stopped with 1 CBO to go")).toBeVisible();
  await page.context().unrouteAll();
  const fetched = [];
  page.on("request", (request) => request.url().includes("/bundle") && fetched.push(request.url()));
  await page.reload();
  await expect(shown(page, /^On this device$/)).toHaveCount(3);
  expect(fetched.filter((url) => !url.includes(shgs[2].cbo.id))).toEqual([]);
  await removeFromDevice(page, "Ganga SHG");
  await expect(shown(page, /^On this device$/)).toHaveCount(2);

  await goHome(page, "Tasks");
  await button(page, /^Complete the profile: Ganga SHG/).click();
  await expect(button(page, "Submit for review")).toBeEnabled();
  await goHome(page, "Tasks");
  await expect(button(page, "In progress: 1")).toBeVisible();
});

test("Acceptance 12: with the camera denied, Photo explains why and offers the file picker", async ({
  api,
  device,
}) => {
  const page = await traineeWith({ api, device }, shgRows("Ganga SHG"));
  await openCbo(page, "Ganga SHG", "Members");
  await button(page, "Add member").click();
  await denyCamera(page);
  await button(page, "Take photo").click();
  await expect(shown(page, "The camera is not allowed")).toBeVisible();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a picture").last().click();
  expect(await (await chooser).element().getAttribute("accept")).toContain("image");
});

test("a federation made offline goes from draft to returned to approved across two devices", async ({
  api,
  device,
}) => {
  const page = await device(PHONES.trainee);
  await goOffline(page);
  const parents = { "Asha SHG": "Uttar VO", "Kiran SHG": "Uttar VO", "Roshni SHG": "Dakshin VO" };
  await createCbo(page, { type: "CLF", name: "Pragati CLF" });
  for (const name of ["Uttar VO", "Dakshin VO"]) await createCbo(page, { type: "VO", name, parent: "Pragati CLF" });
  for (const [name, parent] of Object.entries(parents)) await createCbo(page, { name, parent });

  const rollOf = (shg) =>
    Array.from({ length: 10 }, (_, row) => `${shg},${shg[0]}-member ${row},${["President", "Secretary"][row] ?? ""}`);
  const sheet = csvFile(["SHG Name,Member Name,Post", ...Object.keys(parents).flatMap(rollOf), "Asha SHG,,"]);
  await goHome(page, "CBOs");
  await button(page, "Import members from a sheet").click();
  await chooseFile(page, "Choose a file", sheet);
  await expect(shown(page, "Name: Fill this in.")).toBeVisible();
  await button(page, "Add 30 members").click();
  await button(page, "Import members from a sheet").click();
  await chooseFile(page, "Choose a file", sheet);
  await expect(button(page, "Add 0 members")).toBeDisabled();

  const leaders = {
    "Uttar VO": ["A-member 2", "K-member 2"],
    "Dakshin VO": ["R-member 2", "R-member 3"],
    "Pragati CLF": ["A-member 4", "R-member 4"],
  };
  const names = [...Object.keys(parents), ...Object.keys(leaders)];
  for (const name of names) {
    await openCbo(page, name);
    for (const [place, member] of (leaders[name] ?? []).entries())
      await addBearer(page, ["President", "Secretary"][place], member);
    await submitProfile(page);
  }
  await goOnline(page);
  await syncDevice(page);

  const desk = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  async function reviewEach(decide) {
    await syncDevice(desk);
    await openTab(desk, "Tasks");
    await button(desk, /Approve or return/).click();
    for (const name of names) {
      await button(desk, new RegExp(`${name} .*review`)).click();
      await decide();
    }
    await expect(shown(desk, "No profile is waiting for review")).toBeVisible();
    await syncDevice(page);
  }
  await reviewEach(async () => {
    await button(desk, "Return").click();
    await box(desk, "Reason for returning").fill("The village is Sitapur");
    await desk.getByRole("checkbox", { name: "Village" }).click();
    await button(desk, "Return for correction").click();
  });
  for (const name of names) {
    await openCbo(page, name);
    await expect(shown(page, "The village is Sitapur")).toBeVisible();
    await button(page, "Village").click();
    await box(page, "Village").fill("सीता");
    await button(page, "Sitapur").click();
    await button(page, "Save").click();
    await submitProfile(page);
  }
  await syncDevice(page);
  await reviewEach(() => button(desk, "Approve").click());
  const cbos = await (await api(PHONES.supervisor)).rows("cbos");
  expect(cbos.map(({ status, village }) => `${status} ${village}`)).toEqual(names.map(() => "approved Sitapur"));

  await openTab(page, "CBOs");
  await box(page, "Search CBO, village or member").fill("रोशनी");
  await expect(button(page, /SHG · Sitapur/)).toHaveText([/Roshni SHG/]);
  await openCbo(page, "Roshni SHG");
  await expect(profileStatus(page)).toContainText("Approved");
  await addMembers(page, [{ name: "Nayi Devi" }]);
  await expect(profileStatus(page)).toContainText("Submitted");
  await syncDevice(page);
  await syncDevice(desk);
  await openTab(desk, "Tasks");
  await button(desk, /Approve or return/).click();
  await button(desk, /Roshni SHG .*Changed since approval/).click();
  await expect(shown(desk, /^Added$/)).toHaveCount(1);
  await button(desk, "Open the profile").click();
  await button(desk, "History").click();
  await expect(shown(desk, "Rampur → Sitapur")).toBeVisible();
});

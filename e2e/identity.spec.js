import { readFileSync } from "node:fs";
import { keptIdFields, SPECIMEN_CARDS } from "@cooperative-erp/domain";
import { photograph } from "./support/camera.js";
import { press, seen, setScene } from "./support/documents.js";
import { expect, goOffline, goOnline, PHONES, test } from "./support/fixtures.js";
import { box, button } from "./support/profiles.js";

const [card, otherCard] = SPECIMEN_CARDS;
const ENGINE = { timeout: 60_000 };

// Two people in a picture that comes with the face library.
const sample = readFileSync(new URL("../node_modules/@vladmandic/face-api/demo/sample6.jpg", import.meta.url));
const uri = `data:image/jpeg;base64,${sample.toString("base64")}`;
const her = { uri, crop: [130, 340, 420, 480] };
const stranger = { uri, crop: [1420, 140, 330, 460] };

/** The eKYC screen of a member who has not consented to storage, so that no picture of her may be sent. */
async function openEkyc({ api, device, server }, changes) {
  const { trainee, cbo, bina } = await setScene(api, server);
  const details = { name: card.name, dob: null, birth_year: card.birth_year };
  await trainee.save([
    "members",
    { ...bina, ...details, ...keptIdFields(card.id_number, trainee.id_salt), ...changes },
  ]);
  async function open(phone) {
    const page = await device(phone);
    await page.goto(`/app/cbos/${cbo.id}/ekyc/${bina.id}`);
    await seen(page, "This is a practice registry");
    return page;
  }
  const stored = async () => (await trainee.rows("members")).find(({ id }) => id === bina.id);
  return { trainee, open, stored, page: await open(PHONES.trainee) };
}

async function consent(page) {
  await box(page, "ID number").fill(card.id_number);
  await page.getByRole("checkbox", { name: "She agrees to this eKYC check" }).click();
}

async function addProof(page) {
  await seen(page, "She has no ID proof yet");
  await press(page, "Add ID proof");
  await page.getByRole("combobox", { name: "Which paper" }).selectOption("voter_card");
  await photograph(page, "Photograph the front", { width: 1000, height: 760, portraits: [her] });
  await press(page, "Use this picture");
  await expect(button(page, "Photograph the back")).toBeVisible();
  await press(page, "Save document");
}

const takeLivePhoto = (page, ...portraits) => photograph(page, /live photo$/, { width: 860, height: 640, portraits });
const expectResult = (page, word) => expect(page.getByText(word, { exact: true })).toBeVisible(ENGINE);

test("Acceptance 4: a third failure makes her unverified and hides Retry", async ({ api, device, server }) => {
  const scene = await openEkyc({ api, device, server }, { kyc_status: "failed", kyc_attempts: 2 });
  const { page, trainee, stored } = scene;
  await trainee.post("/stand-in/ekyc", { statuses: ["failed"] });
  await consent(page);
  await press(page, "Retry");
  await seen(page, "Unverified");
  await expect(button(page, "Retry")).toBeHidden();
  await expect(button(page, "Reset the count")).toBeHidden();
  await expect.poll(stored).toMatchObject({ kyc_status: "unverified", kyc_attempts: 3 });

  const supervisor = await scene.open(PHONES.supervisor);
  await press(supervisor, "Reset the count");
  await expect(button(supervisor, "Verify")).toBeVisible();
  await expect.poll(stored).toMatchObject({ kyc_attempts: 0 });
});

test("only a timeout uses an attempt on the way from Partial to Matched", async ({ api, device, server }) => {
  const { page, stored } = await openEkyc({ api, device, server }, { birth_year: 1950 });
  await box(page, "ID number").fill(otherCard.id_number);
  await press(page, "Verify");
  await seen(page, "Ask for her consent");
  await consent(page);
  await goOffline(page);
  await press(page, "Verify");
  await seen(page, "no attempt was used");
  await goOnline(page);
  await box(page, "ID number").fill(otherCard.id_number);
  await press(page, "Verify");
  await seen(page, "This is not the number on her record");
  await box(page, "ID number").fill(card.id_number);
  const timeOut = (route) => route.fulfill({ status: 504, json: { code: "TIMEOUT" } });
  await page.context().route(`${server.url}/ekyc/verify`, timeOut, { times: 1 });
  await press(page, "Verify");
  await seen(page, "did not answer in time");

  await press(page, "Retry");
  await seen(page, "Partial");
  await seen(page, String(card.birth_year));
  await press(page, "Correct her details");
  await page.getByRole("textbox", { name: /birth/ }).fill(String(card.birth_year));
  await press(page, "Save");
  await press(page, "Retry");
  await press(page, "Confirm");
  const consented = { kyc_consent_on: expect.any(String) };
  await expect.poll(stored).toMatchObject({ kyc_status: "matched", kyc_attempts: 1, ...consented });
  await press(page, "Mark unverified");
  await expect.poll(stored).toMatchObject({ kyc_status: "unverified", kyc_attempts: 1 });
  expect(JSON.stringify(await stored()) + server.output()).not.toContain(card.id_number);
});

test("Acceptance 5: a live photo scored at 0.85 is saved and shown as Pass", async ({ api, device, server }) => {
  const { page, stored } = await openEkyc({ api, device, server });
  await addProof(page);
  // Sets the distance in the engine's reply, as the app reads it.
  await page.evaluate(() => {
    const { parse } = JSON;
    JSON.parse = (...text) => {
      const message = parse(...text);
      if (message?.result?.distance !== undefined) message.result.distance = 0.47;
      return message;
    };
  });
  await takeLivePhoto(page, her);
  await expectResult(page, "Pass");
  await seen(page, "0.85");
  await expect.poll(stored).toMatchObject({ face_score: 0.85, face_pass: true });
});

test("the real engine tells two people apart, offline too, and sends no picture", async ({ api, device, server }) => {
  test.slow();
  const { page, stored } = await openEkyc({ api, device, server });
  const sent = [];
  page.context().on("request", (request) => request.url().startsWith("http") && sent.push(request));
  await addProof(page);
  await takeLivePhoto(page);
  await expect(page.getByText("No face was found in the live photo")).toBeVisible(ENGINE);
  await takeLivePhoto(page, her, stranger);
  await expect(page.getByText("shows more than one face")).toBeVisible(ENGINE);
  await takeLivePhoto(page, stranger);
  await expectResult(page, "Fail");
  await expect.poll(stored).toMatchObject({ face_pass: false });

  await goOffline(page);
  await takeLivePhoto(page, her);
  await expectResult(page, "Pass");
  await goOnline(page);
  await expect.poll(stored, ENGINE).toMatchObject({ face_pass: true });

  // Any picture, and the 128 numbers that describe a face, would be larger than this.
  const sizes = sent.map((request) => request.url().length + (request.postDataBuffer()?.length ?? 0));
  expect(Math.max(...sizes)).toBeLessThan(2000);
  expect(sent.filter((request) => !request.url().startsWith(server.url))).toEqual([]);
  const posted = sent.filter((request) => request.method() !== "GET").map((request) => request.url());
  expect(posted.filter((url) => !url.includes("/sync/"))).toEqual([]);
});

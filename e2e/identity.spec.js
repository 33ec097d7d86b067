import { SPECIMEN_CARDS } from "@cooperative-erp/domain";
import { press, seen } from "./support/documents.js";
import { expect, goOffline, goOnline, PHONES, test } from "./support/fixtures.js";
import { addProof, expectResult, her, openEkyc, takeLivePhoto } from "./support/identity.js";
import { box, button } from "./support/profiles.js";

const [card, otherCard] = SPECIMEN_CARDS;

async function consent(page) {
  await box(page, "ID number").fill(card.id_number);
  await page.getByRole("checkbox", { name: "She agrees to this eKYC check" }).click();
}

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
  await addProof(page, { withBack: true });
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

// Drives the eKYC and face match screen.
import { readFileSync } from "node:fs";
import { keptIdFields, SPECIMEN_CARDS } from "@cooperative-erp/domain";
import { expect } from "@playwright/test";
import { photograph } from "./camera.js";
import { press, seen, setScene } from "./documents.js";
import { button } from "./profiles.js";
import { PHONES } from "./server.js";

const [card] = SPECIMEN_CARDS;
export const ENGINE = { timeout: 60_000 };

// Two people in a picture that comes with the face library.
const sample = readFileSync(new URL("../../node_modules/@vladmandic/face-api/demo/sample6.jpg", import.meta.url));
const uri = `data:image/jpeg;base64,${sample.toString("base64")}`;
export const her = { uri, crop: [130, 340, 420, 480] };
export const stranger = { uri, crop: [1420, 140, 330, 460] };

/** The eKYC screen of a member who has not consented to storage, so that no picture of her may be sent. */
export async function openEkyc({ api, device, server }, changes) {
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

export async function addProof(page, { withBack = false } = {}) {
  await seen(page, "She has no ID proof yet");
  await press(page, "Add ID proof");
  await page.getByRole("combobox", { name: "Which paper" }).selectOption("voter_card");
  await photograph(page, "Photograph the front", { width: 1000, height: 760, portraits: [her] });
  await press(page, "Use this picture");
  await expect(button(page, "Photograph the back")).toBeVisible();
  if (withBack) {
    await photograph(page, "Photograph the back", { width: 1000, height: 760 });
    await press(page, "Use this picture");
  }
  await press(page, "Save document");
}

export const takeLivePhoto = (page, ...portraits) =>
  photograph(page, /live photo$/, { width: 860, height: 640, portraits });
export const expectResult = (page, word) => expect(page.getByText(word, { exact: true })).toBeVisible(ENGINE);

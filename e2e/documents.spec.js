import { readFile } from "node:fs/promises";
import AxeBuilder from "@axe-core/playwright";
import { read, utils } from "@e965/xlsx";
import { unzipSync } from "fflate";
import { cameraJpeg, chooseFile, denyCamera, inspectPicture, pdfFile, photograph } from "./support/camera.js";
import { attachResolution, press, seen, setScene } from "./support/documents.js";
import { expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES, test } from "./support/fixtures.js";
import { box, button, goHome, openTab } from "./support/profiles.js";

/** The strongest channel in the middle of the page on show, and the page's shape. */
async function pageOnShow(page, number) {
  const canvas = page.frameLocator("iframe").getByRole("img", { name: `Page ${number} of` });
  return canvas.evaluate((element) => {
    const pixel = [...element.getContext("2d").getImageData(element.width / 2, element.height / 2, 1, 1).data].slice(
      0,
      3,
    );
    return `${["red", "green", "blue"][pixel.indexOf(Math.max(...pixel))]} ${element.width > element.height ? "wide" : "tall"}`;
  });
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).options({ iframes: false }).analyze();
  expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
}

test("a three-page resolution scanned offline is read on the supervisor's device after sync", async ({
  api,
  device,
  server,
}) => {
  const { open, uploaded } = await setScene(api, server);
  const phone = await open(await device(PHONES.trainee));
  await goOffline(phone);
  await press(phone, "Add document");
  await photograph(phone, "Scan page 1", { colour: "red" });
  await photograph(phone, "Scan page 2", { colour: "blue" });
  await seen(phone, "Scan page 3");
  // Fault: the app is killed while the camera is open.
  await phone.reload();
  await photograph(phone, "Scan page 3", { colour: "green" });
  await press(phone, "Move Page 3 up");
  await press(phone, "Rotate or crop Page 3");
  await phone.getByRole("button", { name: "Rotate", exact: true }).click();
  await expectAccessible(phone);
  await press(phone, "Use this picture");
  await expect(phone.getByRole("dialog")).toBeHidden();
  await press(phone, "Save document");
  await seen(phone, "Document saved");
  await open(phone);
  await press(phone, /Resolution.*Waiting to upload/);
  expect(await pageOnShow(phone, 1)).toBe("red tall");

  await goOnline(phone);
  await uploaded();
  await seen(phone, "Uploaded");
  const laptop = await open(await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN }));
  await press(laptop, /Resolution.*On the server/);
  await seen(laptop, "Page 1 of 3");
  await goOffline(laptop);
  await laptop.reload();
  for (const [index, look] of ["red tall", "green tall", "blue wide"].entries()) {
    if (index > 0) await press(laptop, "Next page");
    expect(await pageOnShow(laptop, index + 1)).toBe(look);
  }
  const width = () =>
    laptop
      .frameLocator("iframe")
      .getByRole("img")
      .evaluate((canvas) => canvas.clientWidth);
  const fitted = await width();
  await press(laptop, "Zoom in");
  await expect.poll(width).toBeGreaterThan(fitted * 1.4);
  await expectAccessible(laptop);
});

test("Acceptance 10: a 6 MB PDF is rejected with a size message, and other unfit files with theirs", async ({
  api,
  device,
  server,
}) => {
  const { open } = await setScene(api, server);
  const phone = await open(await device(PHONES.trainee));
  await press(phone, "Add document");
  const good = await pdfFile({ pages: 3 });
  const cases = [
    [{ ...good, buffer: Buffer.concat([good.buffer], 6 * 1_048_576) }, "too large: 6 MB, and the limit is 5 MB"],
    [{ ...good, buffer: Buffer.alloc(0) }, "This file is empty"],
    [{ ...good, buffer: Buffer.from("<html>Resolution</html>") }, "This file is not a PDF"],
    [{ ...good, buffer: good.buffer.subarray(0, 200) }, "This PDF is damaged"],
    [await pdfFile({ locked: true }), "protected by a password"],
  ];
  for (const [file, message] of cases) {
    await chooseFile(phone, "Attach PDF", file);
    await seen(phone, message);
  }
  await press(phone, "Save document");
  await seen(phone, "Take a picture or choose a file first");
  await attachResolution(phone, good);
  await seen(phone, "1 document");

  await phone.getByLabel("Search papers").fill("asha");
  await seen(phone, "Nothing matches");
  await phone.getByLabel("Search papers").fill("GANGA resol");
  await seen(phone, "1 document");
});

test("Acceptance 12: camera denied explains and offers the picker; the photo is upright, small and placeless", async ({
  api,
  device,
  server,
}) => {
  const { open, uploaded, trainee, bina } = await setScene(api, server);
  const phone = await open(await device(PHONES.trainee), "checklist");
  await press(phone, "Photo missing: Bina");
  await denyCamera(phone);
  await press(phone, "Take photo");
  await seen(phone, "The camera is not allowed");
  const original = await cameraJpeg(phone, "GPS 25.59N 85.14E");
  await chooseFile(phone, "Choose a picture", original);
  await expect(button(phone, "Remove Photo")).toBeVisible();
  await press(phone, "Save document");
  await phone.getByRole("radio", { name: "Files" }).click();
  await seen(phone, "On this phone only");
  await expect.poll(() => trainee.rows("documents")).toHaveLength(1);
  expect(await trainee.rows("document_files")).toEqual([]);

  const stored = (await trainee.rows("members")).find(({ id }) => id === bina.id);
  await trainee.save(["members", { ...stored, storage_consent: true }]);
  await phone.reload();
  const photo = await uploaded();
  expect([original.buffer.length > 1e6, photo.length <= 1e6, photo.includes("GPS")]).toEqual([true, true, false]);
  expect(await inspectPicture(phone, photo)).toMatchObject({ width: 960, height: 1280 });
});

test("a gap becomes a task, the card is masked in its pixels, and opening it is logged", async ({
  api,
  device,
  server,
}) => {
  const { open, uploaded, trainee } = await setScene(api, server);
  const laptop = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  await press(laptop, "Document gaps");
  await press(laptop, /Ganga.*0 of 7 papers/);
  await press(laptop, "Give as a task: Asha");
  await press(laptop, "Give task");
  await expect.poll(() => trainee.rows("tasks")).toHaveLength(3);
  await expectAccessible(laptop);

  const phone = await device(PHONES.trainee);
  await press(phone, /^ID proof needed: Asha, Ganga/);
  await press(phone, "ID proof missing: Asha");
  await phone.getByRole("combobox", { name: "Which paper" }).selectOption("voter_card");
  await phone.getByRole("textbox", { name: "Valid until" }).fill("31/12/2020");
  await photograph(phone, "Photograph the front", { width: 1000, height: 640 });
  await phone.getByTestId("mask").dragTo(phone.getByTestId("crop"));
  await phone.getByRole("radio", { name: "Crop" }).click();
  await press(phone, "Make narrower");
  await press(phone, "Use this picture");
  await expect(button(phone, "Photograph the back")).toBeVisible();
  await press(phone, "Save document");
  await seen(phone, "ID proof expired");
  const { colours, width } = await inspectPicture(phone, await uploaded(), [
    [0.5, 0.5],
    [0.5, 0.77],
  ]);
  expect(width).toBe(970);
  expect(colours).toEqual([
    [0, 0, 0],
    [255, 255, 255],
  ]);
  expect((await trainee.rows("tasks")).filter((task) => task.status === "done")).toHaveLength(1);

  await open(laptop, "checklist");
  await press(laptop, "ID proof expired: Asha");
  await seen(laptop, /^Opened · /);
  await expect
    .poll(async () => (await (await api(PHONES.supervisor)).rows("document_views")).map(({ action }) => action))
    .toContain("opened");
});

test("a document is returned, replaced, deleted, restored, verified and exported", async ({ api, device, server }) => {
  const { open, uploaded, trainee } = await setScene(api, server);
  const settled = (match) =>
    expect.poll(() => trainee.rows("documents")).toContainEqual(expect.objectContaining(match));
  const phone = await open(await device(PHONES.trainee));
  await press(phone, "Add document");
  await attachResolution(phone, await pdfFile());
  await uploaded();

  const laptop = await open(await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN }));
  await press(laptop, /^Resolution/);
  await press(laptop, "Return");
  await laptop.getByLabel("What must be put right?").fill("The signatures are missing");
  await press(laptop.getByRole("dialog"), "Return");
  await settled({ status: "returned" });

  await open(phone);
  await press(phone, /^Resolution/);
  await seen(phone, "The signatures are missing");
  await press(phone, "Replace");
  const signed = await pdfFile({ pages: 2 });
  await attachResolution(phone, signed);
  await press(phone, /^Resolution.*Uploaded/);
  await expect(button(phone, /^Version 1/)).toBeVisible();
  await press(phone, "Delete");
  await press(phone.getByRole("dialog"), "Delete");
  await seen(phone, "No documents yet");
  await settled({ deleted_on: expect.any(String) });

  await open(laptop);
  await press(laptop, "Filters");
  await laptop.getByRole("combobox", { name: "Show" }).selectOption("deleted");
  await press(laptop, /Restorable until/);
  await press(laptop, "Restore");
  await press(laptop, "Mark verified");
  await settled({ status: "verified" });
  await open(laptop);
  const download = laptop.waitForEvent("download");
  await press(laptop, "Export zip");
  const zip = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(zip)).toEqual(["Index.xlsx", "001-Ganga-Resolution.pdf"]);
  expect(signed.buffer.equals(zip["001-Ganga-Resolution.pdf"])).toBe(true);
  const [sheet] = Object.values(read(zip["Index.xlsx"]).Sheets);
  expect(utils.sheet_to_json(sheet)).toMatchObject([
    { "File in this zip": "001-Ganga-Resolution.pdf", Status: "Verified" },
  ]);
});

test("a member's photo and a CBO's resolution are saved with their forms", async ({ api, device }) => {
  const trainee = await api(PHONES.trainee);
  const phone = await device(PHONES.trainee);
  await goHome(phone, "CBOs");
  await press(phone, "Create");
  await box(phone, "Name").fill("Yamuna");
  await box(phone, "Village").fill("Rampur");
  await box(phone, "Formation date").fill("01/04/2020");
  await press(phone, "Scan pages");
  await photograph(phone, "Scan page 1");
  await press(phone, "Make the PDF");
  await seen(phone, "Saved when you save the form");
  await press(phone, "Save");

  await openTab(phone, "Members");
  await press(phone, "Add member");
  await box(phone, "Name").fill("Chanda");
  await box(phone, "Date of birth").fill("1990");
  await photograph(phone, "Take photo");
  await seen(phone, "This photo is saved when you save the form");
  await phone.getByRole("checkbox", { name: /agree|consent/i }).check();
  await press(phone, "Save");
  await expect.poll(() => trainee.rows("document_files")).toHaveLength(2);
  const [[cbo], [member], files] = await Promise.all(["cbos", "members", "document_files"].map(trainee.rows));
  expect(files.map(({ id }) => id).sort()).toEqual([cbo.resolution_doc_id, member.photo_doc_id].sort());
});

import { MAX_DOCUMENT_BYTES } from "@cooperative-erp/domain";
import { PDFDocument } from "pdf-lib";
import { cameraJpeg, chooseFile, pdfFile } from "./support/camera.js";
import { attachResolution, press, seen, setScene } from "./support/documents.js";
import { expect, PHONES, test } from "./support/fixtures.js";
import { button, goHome, shown } from "./support/profiles.js";

test("a stalled upload holds up no record, a refused one is retried, and freeing space spares it", async ({
  api,
  device,
  server,
}) => {
  const { open, uploaded, trainee } = await setScene(api, server);
  const phone = await open(await device(PHONES.trainee));
  const stalled = [];
  let isStalling = true;
  await phone
    .context()
    .route(`${server.url}/documents`, (route) => (isStalling ? stalled.push(route) : route.continue()));
  for (const pages of [1, 2]) {
    await press(phone, "Add document");
    await attachResolution(phone, await pdfFile({ pages }));
    await seen(phone, "Uploading");
  }
  await expect.poll(() => trainee.rows("documents")).toHaveLength(2);

  isStalling = false;
  await stalled[0].fulfill({ status: 422, json: { status: 422, code: "FILE_CHECKSUM" } });
  await uploaded();
  await goHome(phone, "Sync");
  await seen(phone, "Upload failed");
  await press(phone, /^Free \d/);
  await press(phone, "Free space");
  await seen(phone, "Space freed");
  await press(phone, "Retry failed uploads");
  await expect.poll(() => trainee.rows("document_files")).toHaveLength(2);
  await open(phone);
  await seen(phone, "On the server");
});

test("pages that together pass 5 MB become one PDF within it, which keeps its CBO on the phone until sent", async ({
  api,
  device,
  server,
}) => {
  const { open, uploaded } = await setScene(api, server);
  const phone = await open(await device(PHONES.trainee));
  await phone.context().route(`${server.url}/documents`, (route) => route.abort());
  await press(phone, "Add document");
  const picture = await cameraJpeg(phone, "");
  for (const number of [1, 2, 3, 4]) {
    await chooseFile(phone, "Choose a picture", picture);
    await expect(button(phone, `Remove Page ${number}`)).toBeVisible();
  }
  await expect(shown(phone, /^(1\.[3-9]|[2-4]\.\d) MB$/)).toHaveCount(4);
  await press(phone, "Save document");
  await seen(phone, "Waiting to upload");

  await goHome(phone, "CBOs");
  await press(phone, "Download");
  await press(phone, /^Remove/);
  await press(phone.getByRole("dialog"), "Remove");
  await seen(phone, "Some of its documents are on this phone only");
  await phone.context().unrouteAll();
  await phone.reload();
  const pdf = await uploaded();
  expect(pdf.length).toBeLessThanOrEqual(MAX_DOCUMENT_BYTES);
  expect((await PDFDocument.load(pdf)).getPageCount()).toBe(4);
});

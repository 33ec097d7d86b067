import { newId } from "@cooperative-erp/domain";
import { expect } from "@playwright/test";
import { chooseFile } from "./camera.js";
import { button, shown } from "./profiles.js";
import { PHONES } from "./server.js";

export const press = (page, name) => button(page, name).click();
export const seen = (page, text) => expect(shown(page, text).first()).toBeVisible();

/** An SHG of the trainee's, where Asha has consented to storage and Bina has not. */
export async function setScene(api, server) {
  const trainee = await api(PHONES.trainee);
  const cbo = {
    id: newId(),
    type: "SHG",
    name: "Ganga",
    village: "Rampur",
    formation_date: "2020-01-01",
    status: "draft",
  };
  const [asha, bina] = ["Asha", "Bina"].map((name) => ({
    id: newId(),
    cbo_id: cbo.id,
    name,
    gender: "female",
    dob: "1990-01-01",
    storage_consent: name === "Asha",
  }));
  await trainee.save(["cbos", cbo], ["members", asha], ["members", bina]);
  const open = async (page, part = "files") => {
    await page.goto(`/app/documents?cboId=${cbo.id}&part=${part}`);
    await expect(page.getByRole("radio", { name: "Checklist" })).toBeVisible();
    return page;
  };
  /** The bytes of the only file that the server holds, once it does. */
  async function uploaded() {
    await expect.poll(() => trainee.rows("document_files")).toHaveLength(1);
    const [{ remote_key }] = await trainee.rows("document_files");
    const reply = await fetch(`${server.url}/documents/${remote_key}`, {
      headers: { authorization: `Bearer ${trainee.token}` },
    });
    return Buffer.from(await reply.arrayBuffer());
  }
  return { trainee, cbo, asha, bina, open, uploaded };
}

export async function attachResolution(page, file) {
  await chooseFile(page, "Attach PDF", file);
  await seen(page, "PDF file");
  await press(page, "Save document");
  await expect(button(page, "Add document")).toBeVisible();
}

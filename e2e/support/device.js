import { expect } from "@playwright/test";

export const PHONE_SCREEN = { width: 360, height: 740 };
export const LAPTOP_SCREEN = { width: 1366, height: 768 };

export async function signIn(page, server, phone) {
  await page.getByLabel("Mobile number").fill(phone);
  await page.getByRole("button", { name: "Get code" }).click();
  const codeBox = page.getByLabel("One-time code");
  await expect(codeBox).toBeVisible();
  await codeBox.fill(await server.codeFor(phone));
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(codeBox).toBeHidden();
}

/** A browser with storage of its own, signed in if a phone number is given. */
export async function openDevice(browser, server, phone, { viewport = PHONE_SCREEN, ...options } = {}) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport,
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    ...options,
  });
  const page = await context.newPage();
  await page.goto("/app/");
  if (phone) await signIn(page, server, phone);
  return page;
}

/** Airplane mode, once the app has stored itself for an offline start. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

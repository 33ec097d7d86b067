// The core job against the real server: its own database file, its own one-time codes, and a restart.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dayAsTyped, dayAt, daysAfter, sumBy } from "@cooperative-erp/domain";
import { test as onStandIn, expect, goOffline, goOnline, LAPTOP_SCREEN, PHONES } from "./support/fixtures.js";
import { figure, fillLines, meetingStatus, startMeeting, submitMeeting } from "./support/meetings.js";
import * as profiles from "./support/profiles.js";
import { launchServer } from "./support/server.js";

const { addBearer, addMembers, box, button, createCbo, fillMember, goHome, openCbo, shgRows, shown } = profiles;
const SAMPLE_TRAINEE = "9000000004";

// An invented register, spelt as a bookkeeper wrote it.
const REGISTER = [
  ["Sunita Devi", "Ramesh Prasad", "12/03/1984", "90000 10001", true, "100"],
  ["गीता देवी", "मोहन लाल", "1979", "9000010002", true, "१००"],
  ["Rekha Kumari", "Suresh Mahto", "5-11-1992", "+91 90000 10003", true, "Rs. 100/-"],
  ["Sunita Devi", "Dinesh Yadav", "01.01.1988", "", true, "100"],
  ["Shabnam Khatoon", "Md. Irfan", "23/07/1990", "09000010005", false, ""],
  ["Phoolmani Murmu", "Babulal Murmu", "1975", "", true, "50"],
  ["Anita D'Souza", "Peter D'Souza", "9 Feb 1986", "9000010007", true, "100"],
  ["कमला बाई", "हरि सिंह", "15/08/1970", "9000010002", true, "100"],
  ["Poonam Devi", "Rajesh Paswan", "30/06/1995", "9000010009", false, "100"],
  ["Lalita Oraon", "Birsa Oraon", "1983", "", true, "100"],
  ["Manju Devi", "Ashok Ram", "02/10/1981", "9000010011", true, "1,000"],
  ["Savitri Devi", "Late Kailash Sah", "1966", "", true, "100"],
].map(([name, relative, born, phone, present, savings]) => ({ name, relative, born, phone, present, savings }));

const asListed = (line) => (line.name === "Sunita Devi" ? { ...line, name: `${line.name} (${line.relative})` } : line);

const test = onStandIn.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const dataDir = await mkdtemp(join(tmpdir(), "coop-erp-"));
    let running = await launchServer(dataDir);
    const { url } = running;
    const usedCodes = new Set();
    await use({
      url,
      /** The terminal's latest code for a phone, once it is one that has not been used. */
      async codeFor(phone) {
        await expect.poll(() => usedCodes.has(running.codeFor(phone)) || !running.codeFor(phone)).toBe(false);
        usedCodes.add(running.codeFor(phone));
        return running.codeFor(phone);
      },
      async restart() {
        await running.stop();
        running = await launchServer(dataDir, new URL(url).port);
      },
    });
    await running.stop();
    await rm(dataDir, { recursive: true });
  },
});

async function expectTheMeeting(page) {
  await expect(meetingStatus(page)).toContainText("Submitted");
  await expect(figure(page, "Savings", "₹1,950.00")).toBeVisible();
  await expect(page.getByRole("group", { name: /^Present: 10\b/ })).toBeVisible();
}

test("Acceptance 1: a new trainee's CBO list is empty, and offers Download and Create", async ({ device }) => {
  const page = await device(SAMPLE_TRAINEE);
  await goHome(page, "CBOs");
  await expect(shown(page, /^No CBOs/)).toBeVisible();
  await expect(button(page, "Download")).toBeVisible();
  await expect(button(page, "Create")).toBeVisible();
});

test("Acceptance 2: a 21st member is refused, and what was typed stays", async ({ api, device }) => {
  const trainee = await api(SAMPLE_TRAINEE);
  const { cbo, pairs } = shgRows("Full SHG", { size: 20 });
  await trainee.save(...pairs);
  const page = await device(SAMPLE_TRAINEE);
  await page.goto(`/app/cbos/${cbo.id}`);
  await profiles.openTab(page, "Members");
  await button(page, "Add member").click();
  await fillMember(page, REGISTER[0]);
  await button(page, "Save").click();

  await expect(page.getByRole("alert").filter({ hasText: /Member limit reached/ })).toBeVisible();
  await expect(box(page, "Name")).toHaveValue("Sunita Devi");
  expect((await trainee.rows("members")).filter((member) => member.cbo_id === cbo.id)).toHaveLength(20);
});

test("Acceptance 8: an SHG and its offline meeting outlive the app and the server, and reach the supervisor", async ({
  api,
  device,
  server,
}) => {
  const hers = await device(SAMPLE_TRAINEE);
  await createCbo(hers, { name: "Maa Durga SHG" });
  await addMembers(hers, REGISTER);
  await addBearer(hers, "President", "Ramesh Prasad");
  await addBearer(hers, "Secretary", "गीता देवी");
  await addBearer(hers, "Treasurer", "Rekha Kumari");

  await goOffline(hers);
  await startMeeting(hers, { date: dayAsTyped(daysAfter(dayAt(Date.now()), -1)) });
  await fillLines(hers, REGISTER.map(asListed));
  await box(hers, "Decisions").fill("Meet again on Tuesday.");
  await submitMeeting(hers, { unusual: true });
  await expectTheMeeting(hers);

  const context = hers.context();
  await hers.close();
  const reopened = await context.newPage();
  await reopened.goto("/app/sync");
  await expect(reopened.getByTestId("change-queued").filter({ hasText: "Meeting" })).toBeVisible();
  await goOnline(reopened);
  await profiles.syncDevice(reopened);
  await expect(reopened.getByTestId("change-sent").filter({ hasText: "Meeting" })).toContainText("Sent");

  await server.restart();
  const supervisor = await api(PHONES.supervisor);
  const meeting = (await supervisor.rows("meetings")).find((row) => row.decisions === "Meet again on Tuesday.");
  const { ledger_entries: lines } = await supervisor.get(`/cbos/${meeting.cbo_id}/books`);
  expect(sumBy(lines, (line) => line.debit)).toBe(195_000);
  expect(sumBy(lines, (line) => (line.account === "savings_held" ? line.credit : 0))).toBe(195_000);
  expect(sumBy(lines, (line) => line.credit)).toBe(195_000);

  const laptop = await device(PHONES.supervisor, { viewport: LAPTOP_SCREEN });
  await profiles.downloadAll(laptop);
  await openCbo(laptop, "Maa Durga SHG", "Meetings");
  await button(laptop, /₹1,950\.00/).click();
  await expectTheMeeting(laptop);
  await profiles.syncDevice(reopened);
  await expect(shown(reopened, "All changes are on the server")).toBeVisible();
});

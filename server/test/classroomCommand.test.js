import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { get } from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { outwardAddresses, roomAddresses } from "../classroom/addresses.js";
import { certifyAddresses } from "../classroom/certificates.js";
import { startClassroom } from "../classroom/startClassroom.js";

let dataDir, room;
beforeEach(async () => {
  dataDir = await mkdtemp(path.join(tmpdir(), "classroom-"));
});
afterEach(async () => {
  await room?.close();
  await rm(dataDir, { recursive: true });
});

const open = async (tls) => (room = await startClassroom({ host: "127.0.0.1", httpsPort: 0, dataDir, tls }));
const textAt = async (url) => (await fetch(url)).text();

async function healthOverHttps(ca) {
  const [response] = await once(get(new URL("/health", room.ctx.room.appUrl), { ca, agent: false }), "response");
  return response.resume().statusCode;
}

async function openWithCertificateFor(addresses) {
  const { key, cert, authority } = await certifyAddresses(addresses, path.join(dataDir, "own.pem"));
  const [keyFile, certFile] = ["key.pem", "cert.pem"].map((name) => path.join(dataDir, name));
  await Promise.all([writeFile(keyFile, key), writeFile(certFile, cert)]);
  await open({ keyFile, certFile });
  return authority;
}

test("a phone that trusts the join page's certificate reaches the app over HTTPS, also after a restart", async () => {
  await open();
  expect(await textAt(room.ctx.room.joinUrl)).toContain(`href="${room.ctx.room.appUrl}"`);
  const authority = await textAt(`${room.url}/join/classroom.crt`);
  expect(authority).not.toContain("PRIVATE KEY");
  expect(new X509Certificate(authority).ca).toBe(true);
  await expect(healthOverHttps(undefined)).rejects.toThrow(/certificate/);

  await room.close();
  await open();
  expect(await healthOverHttps(authority)).toBe(200);
});

test("a trainer's own certificate is used as it is", async () => {
  expect(await healthOverHttps(await openWithCertificateFor(["127.0.0.1"]))).toBe(200);
  expect((await fetch(`${room.url}/join/classroom.crt`)).status).toBe(404);
});

test("the authority cannot vouch for a public address", async () => {
  const authority = await openWithCertificateFor(["127.0.0.1", "203.0.113.5"]);
  await expect(healthOverHttps(authority)).rejects.toThrow(/subtree/);
});

test("the Wi-Fi's address is preferred to a container's, and a public one is never offered", () => {
  const on = (address, internal = false) => [{ address, internal, family: "IPv4" }];
  const interfaces = {
    lo: on("127.0.0.1", true),
    docker: on("172.17.0.1"),
    wan: on("203.0.113.5"),
    wifi: on("192.168.1.5"),
  };
  expect(roomAddresses(outwardAddresses(interfaces))).toEqual(["192.168.1.5", "172.17.0.1"]);
});

// A browser keeps the app for offline use only over HTTPS, and a classroom has no public name to certify.
// So the laptop makes an authority of its own, once, and phones are told to trust it.
import { AsnConvert } from "@peculiar/asn1-schema";
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from "@peculiar/asn1-x509";
import * as x509 from "@peculiar/x509";
import { createPrivateKey, KeyObject, X509Certificate } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { ROOM_NETWORKS } from "./addresses.js";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const AUTHORITY_DAYS = 3650;
// iOS refuses a server's certificate that lasts over 825 days.
const SERVER_DAYS = 365;
// Phones' clocks are often wrong.
const BACKDATED_DAYS = 30;

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
const pemOf = (key) => KeyObject.from(key).export({ type: "pkcs8", format: "pem" });
const inDays = (days) => new Date(Date.now() + days * 86_400_000);
const lasting = (days) => ({ notBefore: inDays(-BACKDATED_DAYS), notAfter: inDays(days) });

/** Whoever steals the laptop's key still cannot pose as a bank, or any other public site, to the trainees' phones. */
function onlyRoomNetworks() {
  const names = [...ROOM_NETWORKS.map((iPAddress) => ({ iPAddress })), { dNSName: "localhost" }];
  const subtrees = names.map((name) => new GeneralSubtree({ base: new GeneralName(name) }));
  const constraints = new NameConstraints({ permittedSubtrees: new GeneralSubtrees(subtrees) });
  return new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

async function makeAuthority() {
  const keys = await newKeys();
  const keyId = await x509.SubjectKeyIdentifierExtension.create(keys.publicKey);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=Cooperative ERP classroom ${keyId.keyId.slice(0, 6)}`,
    keys,
    signingAlgorithm: ALGORITHM,
    ...lasting(AUTHORITY_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      onlyRoomNetworks(),
      keyId,
    ],
  });
  return `${certificate.toString("pem")}\n${pemOf(keys.privateKey)}`;
}

async function loadAuthority(file) {
  if (!existsSync(file)) {
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, await makeAuthority(), { mode: 0o600 });
  }
  const pem = await readFile(file, "utf8");
  const key = createPrivateKey(pem).export({ type: "pkcs8", format: "der" });
  return {
    certificate: new x509.X509Certificate(new X509Certificate(pem).raw),
    signingKey: await crypto.subtle.importKey("pkcs8", key, ALGORITHM, false, ["sign"]),
  };
}

/** The `key` and `cert` for today's addresses, and the `authority` that signed them, which `authorityFile` keeps. */
export async function certifyAddresses(addresses, authorityFile) {
  const { certificate: authority, signingKey } = await loadAuthority(authorityFile);
  const keys = await newKeys();
  const names = [...addresses.map((value) => ({ type: "ip", value })), { type: "dns", value: "localhost" }];
  const certificate = await x509.X509CertificateGenerator.create({
    subject: "CN=Cooperative ERP classroom server",
    issuer: authority.subject,
    publicKey: keys.publicKey,
    signingKey,
    signingAlgorithm: ALGORITHM,
    ...lasting(SERVER_DAYS),
    extensions: [
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(names),
      await x509.AuthorityKeyIdentifierExtension.create(authority.publicKey),
    ],
  });
  return { key: pemOf(keys.privateKey), cert: certificate.toString("pem"), authority: authority.toString("pem") };
}

// A CBO's documents as one zip with an index, for a bank or an audit. Loaded on demand.
import { awaitsConsent, dayAt, refusal, sumBy } from "@cooperative-erp/domain";
import { zipSync } from "fflate";
import { askToConfirm } from "../../components";
import { t, valueText } from "../../i18n";
import { sha256Of } from "../../services/files/checksum";
import { fileNameFor } from "../../services/output/fileName";
import { shareFile } from "../../services/output/shareFile";
import { sheetBytes } from "../../services/output/sheetBytes";
import { today } from "../records";
import { EXTENSIONS, fileTitleOf, logAccess } from "./actions";
import { deviceFiles } from "./files/deviceFiles";
import { fetchFile } from "./files/transfers";
import { addedAt } from "./library";
import { documentName, kindName, ownerName } from "./words";

/** The zip is made in memory, where a phone holds it twice. */
const MAX_MEGABYTES = 150;
const INDEX_FIELDS = ["kind", "owner_type", "title", "page_count", "added_at", "expires_on", "status", "sha256"];

const isUnavailable = (error) => error.offline || error.status === 404 || /^FILE_(NOT_SENT|LOST)$/.test(error.code);

async function gather(entry, number) {
  const { document, owner } = entry;
  if (awaitsConsent(document, owner)) return { ...entry, note: t("documents.export.noConsent") };
  try {
    const bytes = await fetchFile(await deviceFiles(), document.id);
    const name = fileNameFor(`${String(number).padStart(3, "0")} ${fileTitleOf(entry)}`, EXTENSIONS[document.mime]);
    return { ...entry, bytes, name, sha256: await sha256Of(bytes) };
  } catch (error) {
    if (!isUnavailable(error)) throw error;
    return { ...entry, note: t("documents.export.unavailable") };
  }
}

const indexRow = ({ document, owner, name, note, sha256 }) => [
  name ?? note,
  kindName(document.kind),
  ownerName(document.owner_type, owner),
  documentName(document),
  document.page_count,
  { day: dayAt(addedAt(document)) },
  document.expires_on && { day: document.expires_on },
  valueText(document.status),
  sha256,
];

const agreesToPart = (missing, total) =>
  askToConfirm({
    title: t("documents.export.partialTitle"),
    message: t("documents.export.partial", { missing, total }),
    confirmLabel: t("documents.export.anyway"),
  });

export async function exportZip(cbo, entries, onProgress) {
  if (sumBy(entries, ({ document }) => document.size_bytes) > MAX_MEGABYTES * 1_048_576) {
    throw refusal("EXPORT_TOO_LARGE", undefined, { max: MAX_MEGABYTES });
  }
  const items = [];
  for (const entry of entries) {
    onProgress({ done: items.length, total: entries.length });
    items.push(await gather(entry, items.length + 1));
  }
  const included = items.filter((item) => item.bytes);
  if (included.length < items.length && !(await agreesToPart(items.length - included.length, items.length))) return;

  const header = [t("documents.export.inZip"), ...INDEX_FIELDS.map((name) => t(`fields.documents.${name}`))];
  const files = {
    [fileNameFor(t("documents.export.index"), "xlsx")]: sheetBytes([header, ...items.map(indexRow)]),
    ...Object.fromEntries(included.map(({ name, bytes }) => [name, bytes])),
  };
  await logAccess(
    included.map((item) => item.document),
    "exported",
  );
  const zipName = fileNameFor(t("documents.export.name", { cbo: cbo.name, day: today() }), "zip");
  // PDFs and JPEGs are compressed already.
  await shareFile(zipName, zipSync(files, { level: 0 }), "application/zip");
}

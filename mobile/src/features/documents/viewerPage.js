// The embedded page that reads PDFs and pictures, built from mobile/pages/viewer.
import { PDF, refusal } from "@cooperative-erp/domain";
import { bytesOfUri } from "../../services/files/dataUri";

export const VIEWER_PAGE = require("../../../generated/viewer.html");

function refusalFor(error, mime) {
  if (error.name === "PageClosed") return refusal("PDF_NOT_SHOWN");
  if (mime !== PDF) return refusal("PICTURE_UNREADABLE");
  return refusal(error.name === "PasswordException" ? "PDF_PASSWORD" : "PDF_DAMAGED");
}

/** Opens a file in the page. Whatever then fails does so with a Refusal that says why. */
export async function openInViewer(page, bytes, mime) {
  const explained = (work) => work.catch((error) => Promise.reject(refusalFor(error, mime)));
  await explained(page.sendFile("document", bytes));
  const { pageCount } = await explained(page.call("open", { isPdf: mime === PDF }));
  return {
    pageCount,
    show: (request) => explained(page.call("show", request)),
    pageAsJpeg: async (number, { maxEdge }) =>
      bytesOfUri(await explained(page.call("pageAsJpeg", { number, maxEdge }))),
  };
}

import { documentHtml } from "./documentHtml.js";

const FRAME_ID = "printed-document";

/** Prints from a hidden frame. It stays until the next print, as some browsers read it after `print` returns. */
export function printDocument(content) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: documentHtml(content) });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  const loaded = new Promise((resolve) => (frame.onload = resolve));
  document.body.append(frame);
  return loaded.then(() => frame.contentWindow.print());
}

/** A browser makes its PDFs in the print dialog. */
export const shareDocument = null;

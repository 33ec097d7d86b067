import { PDF, refusal } from "@cooperative-erp/domain";
import { useState } from "react";
import { EmbeddedPage } from "../../../components/embedded/EmbeddedPage";
import { openInViewer, VIEWER_PAGE } from "../viewerPage";

/** `readPdf(bytes, work)` opens a PDF out of sight and gives it to `work`. Render `reader` somewhere. */
export function usePdfReader() {
  const [job, setJob] = useState();

  async function readPdf(bytes, work) {
    try {
      const page = await new Promise((resolve, reject) => setJob({ resolve, reject }));
      return await work(await openInViewer(page, bytes, PDF));
    } finally {
      setJob(undefined);
    }
  }

  const fail = () => job.reject(refusal("PDF_NOT_SHOWN"));
  const reader = job && <EmbeddedPage hidden source={VIEWER_PAGE} title="PDF" onReady={job.resolve} onFail={fail} />;
  return { readPdf, reader };
}

import { documentsInUse, faceResult, loadDocuments, PDF, refusal, sortBy } from "@cooperative-erp/domain";
import { useState } from "react";
import { EmbeddedPage } from "../../components/embedded/EmbeddedPage";
import { PAGE_SIZE, renderOrRefuse } from "../documents/capture/pictures";
import { usePdfReader } from "../documents/capture/usePdfReader";
import { deviceFiles } from "../documents/files/deviceFiles";
import { fetchFile } from "../documents/files/transfers";
import { useLiveQuery } from "../records";
import { changeMember } from "./changeMember";
import { compareFaces, FACE_PAGE } from "./faceEngine";

const LIVE_SIZE = { maxEdge: 1280, quality: 0.9 };

async function loadNewestProof(view, member) {
  const proofs = documentsInUse(await loadDocuments(view, member.cbo_id)).filter(
    ({ kind, owner_id }) => kind === "id_proof" && owner_id === member.id,
  );
  return { proof: sortBy(proofs, (proof) => proof.added_at ?? 0).at(-1) };
}

/** `match(bytes)` compares a live picture with her ID proof, and keeps only the score. Render `pages` somewhere. */
export function useFaceMatch(member) {
  const query = useLiveQuery((view) => loadNewestProof(view, member), [member.id]);
  const proof = query.data?.proof;
  const { readPdf, reader } = usePdfReader();
  const [job, setJob] = useState();
  const [progress, setProgress] = useState();
  const [unusable, setUnusable] = useState();

  async function readProof() {
    const bytes = await fetchFile(await deviceFiles(), proof.id);
    return proof.mime === PDF ? readPdf(bytes, (pdf) => pdf.pageAsJpeg(1, PAGE_SIZE)) : bytes;
  }

  const runEngine = (pictures) =>
    new Promise((resolve, reject) => setJob({ resolve, reject }))
      .then((page) => compareFaces(page, pictures, setProgress))
      .catch(() => Promise.reject(refusal("FACE_ENGINE_FAILED")));

  async function match(bytes) {
    setUnusable(undefined);
    setProgress(0);
    try {
      const live = (await renderOrRefuse(bytes, LIVE_SIZE)).bytes;
      const outcome = await runEngine({ proof: await readProof(), live });
      if (outcome.reason) setUnusable({ ...outcome, proofId: proof.id });
      else await changeMember(member.id, () => faceResult(outcome.distance));
    } finally {
      setJob(undefined);
      setProgress(undefined);
    }
  }

  const pages = (
    <>
      {reader}
      {job && <EmbeddedPage hidden source={FACE_PAGE} title="Face match" onReady={job.resolve} onFail={job.reject} />}
    </>
  );
  return { query, match, progress, unusable: unusable?.proofId === proof?.id ? unusable : undefined, pages };
}

// What each kind of document may be, and whom it may belong to.

export const PDF = "application/pdf";
export const JPEG = "image/jpeg";
export const PNG = "image/png";

export const MAX_DOCUMENT_BYTES = 5 * 1_048_576;
export const MAX_PHOTO_BYTES = 1_000_000;

export const OWNER_TABLES = { member: "members", cbo: "cbos", meeting: "meetings" };

const PROOF = { mimes: [JPEG, PNG, PDF], maxBytes: MAX_DOCUMENT_BYTES, owners: ["member", "cbo"] };

export const DOCUMENT_KINDS = {
  resolution: { mimes: [PDF], maxBytes: MAX_DOCUMENT_BYTES, owners: ["cbo", "meeting"] },
  photo: { mimes: [JPEG], maxBytes: MAX_PHOTO_BYTES, owners: ["member", "cbo", "meeting"] },
  id_proof: PROOF,
  address_proof: PROOF,
};

/** These prove identity and address alike. Each shows a face, and a number that must be masked. */
const CARD_TYPES = ["aadhaar", "voter_card", "job_card", "driving_licence", "passport"];

export const PROOF_TYPES = { id_proof: CARD_TYPES, address_proof: [...CARD_TYPES, "utility_bill", "tax_receipt"] };

export const isProof = ({ kind }) => kind in PROOF_TYPES;

export const isIdCard = ({ kind, proof_type }) => kind === "id_proof" || CARD_TYPES.includes(proof_type);

/** Such a file leaves the device only with the member's consent to storage. */
export const showsMemberFace = (document) =>
  document.owner_type === "member" && (document.kind === "photo" || isIdCard(document));

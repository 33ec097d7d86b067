// What an eKYC answer and a face match mean for a member's record.
import { soundKeys } from "../profiles/soundKey.js";
import { problem } from "../records/problem.js";
import { isSupervising } from "../records/roles.js";

export const KYC_ANSWERS = ["matched", "partial", "failed"];
export const MAX_KYC_ATTEMPTS = 3;
export const FACE_PASS_SCORE = 0.8;

const soundOf = (name) => soundKeys(name).join(" ");

/** Compares a claim with what the registry holds. With nothing claimed, it asks only whether the number is held. */
export function kycAnswer(registered, { name, birth_year }) {
  if (!registered) return "failed";
  if (!name && !birth_year) return "matched";
  const agreements = [name && soundOf(name) === soundOf(registered.name), birth_year === registered.birth_year];
  if (agreements.every(Boolean)) return "matched";
  return agreements.some(Boolean) ? "partial" : "failed";
}

export const kycAttemptsLeft = (member) => MAX_KYC_ATTEMPTS - (member.kyc_attempts ?? 0);

export function afterFailedKyc(member) {
  const attempts = Math.min((member.kyc_attempts ?? 0) + 1, MAX_KYC_ATTEMPTS);
  return { kyc_attempts: attempts, kyc_status: attempts === MAX_KYC_ATTEMPTS ? "unverified" : "failed" };
}

export const passesFaceMatch = (score) => score >= FACE_PASS_SCORE;

/** The pass mark falls at a distance of 0.50 between the two faces. Flooring never lifts a fail into a pass. */
export function faceResult(distance) {
  const score = Math.floor(100 / (1 + 0.25 * (distance / 0.5) ** 6)) / 100;
  return { face_score: score, face_pass: passesFaceMatch(score) };
}

export const identityCheckProblems = ({ row, before, actor }) => [
  row.kyc_attempts < before?.kyc_attempts && !isSupervising(actor) && problem("KYC_COUNT_LOWERED", "kyc_attempts"),
  kycAttemptsLeft(row) === 0 && row.kyc_status !== "unverified" && problem("KYC_ATTEMPTS_USED", "kyc_status"),
  row.face_pass === !passesFaceMatch(row.face_score) && problem("FACE_RESULT_DISAGREES", "face_pass"),
];

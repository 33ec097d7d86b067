import {
  afterFailedKyc,
  birthYearOf,
  keptIdFields,
  parseIdNumber,
  problem,
  Refusal,
  refusal,
  typedIdProblem,
} from "@cooperative-erp/domain";
import { useState } from "react";
import { api } from "../../services/api/client";
import { useForm } from "../forms/useForm";
import { CHECKED_ON_SAVE } from "../profiles/editing";
import { today } from "../records";
import { useSession } from "../session";
import { changeMember } from "./changeMember";

const claimOf = (member) => `${member.name}/${birthYearOf(member)}`;

/** The registry's answer. A timeout is a failure; being offline is no answer at all. */
async function askRegistry(digits, member) {
  const claim = { id_number: digits, consent: true, name: member.name, birth_year: birthYearOf(member) };
  try {
    return await api.post("/ekyc/verify", claim);
  } catch (error) {
    if (error.timeout) return { status: "failed", timedOut: true };
    throw error.offline ? refusal("KYC_OFFLINE") : error;
  }
}

/** The form has no draft, so the number lives only as long as the screen. */
export function useEkyc({ member, allowRealIds }) {
  const idSalt = useSession((session) => session.idSalt);
  const [answer, setAnswer] = useState();

  async function verify({ id_number, consent }) {
    const problems = [
      typedIdProblem(id_number ?? "", { allowRealIds }),
      !consent && problem("KYC_NEEDS_CONSENT", "consent"),
    ].filter(Boolean);
    if (problems.length > 0) throw new Refusal(problems);
    const digits = parseIdNumber(id_number);
    const idFields = keptIdFields(digits, idSalt);
    if (member.id_number_hash && member.id_number_hash !== idFields.id_number_hash) {
      throw refusal("KYC_OTHER_NUMBER", "id_number");
    }
    setAnswer(undefined);
    const reply = await askRegistry(digits, member);
    await changeMember(member.id, (stored) => ({
      kyc_consent_on: today(),
      ...(reply.status === "failed" && afterFailedKyc(stored)),
    }));
    setAnswer({ ...reply, idFields, claim: claimOf(member) });
  }

  const form = useForm({
    table: "members",
    schema: CHECKED_ON_SAVE,
    defaultValues: { id_number: null, consent: false },
    onSubmit: verify,
  });

  async function settle(changes) {
    await changeMember(member.id, () => changes);
    setAnswer(undefined);
  }

  // An answer is about the details that were sent, so it lapses when they are corrected.
  const isCurrent =
    answer?.claim === claimOf(member) &&
    (!member.id_number_hash || member.id_number_hash === answer.idFields.id_number_hash);
  return {
    form,
    answer: isCurrent ? answer : undefined,
    hasTried: Boolean(answer) || member.kyc_attempts > 0,
    confirm: () => settle({ kyc_status: answer.status, ...answer.idFields }),
    markUnverified: () => settle({ kyc_status: "unverified" }),
    resetCount: () => settle({ kyc_attempts: 0 }),
  };
}

// The practice registry. The number is looked up and forgotten: it reaches no table and no log.
import { kycAnswer, practiceIdentity } from "@cooperative-erp/domain";

export function verifyIdentity(ctx, { id_number, ...claim }) {
  const registered = practiceIdentity(id_number);
  const status = ctx.scriptedKycAnswers.shift() ?? kycAnswer(registered, claim);
  // Only a script can match a number that the registry lacks.
  const { name = null, birth_year = null } = registered ?? (status === "failed" ? {} : claim);
  return { status, name, birth_year };
}

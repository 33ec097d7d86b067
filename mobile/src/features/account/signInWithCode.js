import { Refusal, refusal, tidyTyped } from "@cooperative-erp/domain";
import { signIn } from "../session";

/** Takes the code as typed: in either script, with or without spaces. */
export async function signInWithCode(phone, typed) {
  const code = tidyTyped(typed).replace(/[ -]/g, "");
  if (!/^\d{6}$/.test(code)) throw refusal("CODE_UNREADABLE", "code");
  try {
    await signIn(phone, code);
  } catch (error) {
    throw error.status === 400 ? new Refusal(error.problems.map((one) => ({ ...one, field: "code" }))) : error;
  }
}

import { refusal } from "@cooperative-erp/domain";
import { saveProfileWrites } from "../profiles/editing";
import { view } from "../records";

/** Lays `changesTo(member)` over the member as she is stored now, which may be newer than the screen's copy. */
export async function changeMember(id, changesTo) {
  const member = await view.get("members", id);
  if (!member) throw refusal("MISSING_OWNER");
  await saveProfileWrites([{ table: "members", row: { ...member, ...changesTo(member) } }]);
}

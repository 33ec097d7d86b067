import { removeRecord, saveRecord, today, view } from "../records";
import { getSession } from "../session";

export const submitProfile = (cbo) => saveRecord("cbos", { ...cbo, status: "submitted" });

export const deleteCbo = (cbo) => removeRecord("cbos", cbo.id);

/** Accepts the clashes that a post has now. Any that arises later stops Submit again. */
export async function overrideClashes(bearerId, clashes, reason) {
  const override = { by: getSession().user.id, on: today(), reason, clashes: clashes.map(({ key }) => key) };
  await saveRecord("office_bearers", { ...(await view.get("office_bearers", bearerId)), override });
}

import { expect, test } from "vitest";
import { readConflict, resolveConflict } from "../../src/services/sync/conflicts.js";
import { newMeeting } from "../support/scenes.js";
import { worldForEachTest } from "../support/syncWorld.js";

const world = worldForEachTest();

test("when two phones submit one draft, the version that is not kept stays in the history", async () => {
  const { hers, theirs, ...group } = await world.sharedGroup();
  const draft = newMeeting(group, { status: "draft" });
  await hers.store.saveRecords([{ table: "meetings", row: draft }]);
  await hers.sync();
  await theirs.sync();
  await theirs.edit("meetings", draft.id, { status: "submitted", decisions: "Theirs" });
  await theirs.sync();
  await hers.edit("meetings", draft.id, { status: "submitted", decisions: "Hers" });
  await hers.sync();

  await resolveConflict(hers.store, await readConflict(hers.store, { table: "meetings", row_id: draft.id }), "mine");
  await hers.sync();
  expect(await world.rows("meetings")).toMatchObject([
    { status: "submitted", decisions: "Hers", corrections: [{ earlier: { decisions: "Theirs" } }] },
  ]);
});

import { nextScriptedMove, oneAtATime, secondDeviceEdit } from "@cooperative-erp/domain";
import { useEffect } from "react";
import { toast } from "../../components";
import { t } from "../../i18n";
import { localValues, saveRecords, useLiveQuery, view } from "../records";
import { useUser } from "../session";
import { stageConflict } from "../sync";
import { loadOpenWork } from "./attempts";

const inTurn = oneAtATime();

async function playOthers(scene) {
  const move = await nextScriptedMove(scene, view);
  if (move) {
    await saveRecords(move.writes);
    toast.info(t(`training.moves.${move.name}`));
  }
  const theirs = await secondDeviceEdit(scene, view);
  const stagedKey = `conflict-staged/${scene.attempt.id}`;
  if (!theirs || (await localValues.get(stagedKey))) return;
  await stageConflict({ table: "cbos", id: theirs.id, theirs, byName: t("training.colleague") });
  await localValues.set(stagedKey, true);
  toast.info(t("training.moves.conflict"));
}

/** The attempt under way on a screen, if any. While it is open, the app plays the reviewer and the colleague in it. */
export function useOpenWork({ cboId, attemptId, exerciseId } = {}) {
  const { id } = useUser();
  const { data: work } = useLiveQuery(
    async (records) => {
      const open = await loadOpenWork(records, id, { cboId, attemptId, exerciseId });
      // Read here so that the query runs again when it becomes someone else's turn.
      if (open) await nextScriptedMove(open.scene, records);
      return open;
    },
    [id, cboId, attemptId, exerciseId],
  );
  useEffect(() => {
    if (work) inTurn(() => playOthers(work.scene)).catch(toast.error);
  }, [work]);
  return work;
}

import { keptIdFields, planMemberImport, readMemberSheet, sumBy } from "@cooperative-erp/domain";
import { useState } from "react";
import { today, view } from "../records";
import { getSession } from "../session";
import { pickSheet } from "../sheets/pickSheet";
import { saveProfileWrites } from "./editing";
import { loadAllowsRealIds } from "./useMemberForm";

const MS_BETWEEN_PAINTS = 100;

/** Reports progress now and then, and lets the screen draw it. */
function paced(report) {
  let paintedAt = Date.now();
  return async (done) => {
    if (Date.now() - paintedAt < MS_BETWEEN_PAINTS) return;
    report(done);
    await new Promise((resolve) => setTimeout(resolve));
    paintedAt = Date.now();
  };
}

async function planSheet(grid, into, onProgress) {
  const { user, idSalt, blockId } = getSession();
  const { entries, unusedHeadings } = readMemberSheet(grid, today());
  const plan = await planMemberImport(entries, {
    view,
    actor: user,
    today: today(),
    into,
    allowRealIds: await loadAllowsRealIds(view, blockId),
    keepId: (digits) => keptIdFields(digits, idSalt),
    onRow: paced((done) => onProgress({ step: "checking", done, total: entries.length })),
  });
  return { ...plan, unusedHeadings };
}

const membersIn = ({ writes }) => writes.filter(({ table }) => table === "members").length;

/** Picks a file, previews what it would add to the SHG `into` or to those that it names, and saves that. */
export function useMemberImport(into) {
  const [state, setState] = useState({});
  const update = (changes) => setState((before) => ({ ...before, ...changes }));

  async function preview(file, sheetIndex) {
    setState({ file, sheetIndex, progress: { step: "checking", done: 0, total: 1 } });
    try {
      const plan = await planSheet(file.sheets[sheetIndex].grid, into, (progress) => update({ progress }));
      setState({ file, sheetIndex, plan });
    } catch (error) {
      setState({ file, sheetIndex, error });
    }
  }

  async function pick() {
    const file = await pickSheet().catch((error) => setState({ error }));
    if (file) await preview(file, 0);
  }

  /** Saves one SHG at a time and gives how many members were added. After a failure, the preview shows what is left. */
  async function save() {
    const { batches } = state.plan;
    const total = sumBy(batches, membersIn);
    let done = 0;
    try {
      for (const batch of batches) {
        update({ progress: { step: "saving", done, total } });
        await saveProfileWrites(batch.writes);
        done += membersIn(batch);
      }
      return total;
    } catch (error) {
      await preview(state.file, state.sheetIndex);
      throw error;
    } finally {
      update({ progress: undefined });
    }
  }

  return { ...state, pick, save, chooseSheet: (index) => preview(state.file, index) };
}

import { assignmentId, documentChecklist, gapTaskId, indexById, loadDocuments, sortBy } from "@cooperative-erp/domain";
import { t } from "../../i18n";
import { api } from "../../services/api/client";
import { saveRecords, today, useLiveQuery, useRemoteQuery, view } from "../records";
import { getSession } from "../session";
import { kindName, ownerName } from "./words";

/** A CBO's checklist. A paper that an unfinished task asks for has that task's `assignee`. */
export const useChecklist = (cboId) =>
  useLiveQuery(
    async (reader) => {
      const [cbo, members, meetings, documents, tasks, users] = await Promise.all([
        reader.get("cbos", cboId),
        reader.list("members", cboId),
        reader.list("meetings", cboId),
        loadDocuments(reader, cboId),
        reader.list("tasks"),
        reader.list("users"),
      ]);
      const people = indexById(users);
      const open = tasks.filter(
        (task) => task.kind === "documents" && task.target_id === cboId && task.status !== "done",
      );
      const assigneeIds = [...new Set(open.map((task) => task.assignee_id))];
      const openIds = new Set(open.map((task) => task.id));
      const assigneeOf = ({ owner_id }, { kind }) =>
        people.get(assigneeIds.find((id) => openIds.has(gapTaskId(id, { owner_id, kind }))));
      return documentChecklist({ cbo, members, meetings, documents }, today()).map((line) => ({
        ...line,
        papers: line.papers.map((paper) => ({ ...paper, assignee: assigneeOf(line, paper) })),
      }));
    },
    [cboId],
  );

/** The trainees who could be given a CBO's gap, those who already work on it first. */
export const useCollectors = (cboId) =>
  useLiveQuery(
    async (reader) => {
      const cbo = await reader.get("cbos", cboId);
      const trainees = (await reader.list("users")).filter(({ id, role, active }) =>
        cbo.practice_owner_id ? id === cbo.practice_owner_id : active && role === "trainee",
      );
      const ids = trainees.map((user) => assignmentId(user.id, cboId));
      const assignments = indexById(await reader.getMany("assignments", ids));
      const collectors = trainees.map((user, index) => {
        const assignment = assignments.get(ids[index]);
        return { user, assignment, reaches: assignment ? !assignment.withdrawn : cbo.created_by === user.id };
      });
      return sortBy(
        collectors,
        ({ reaches }) => !reaches,
        ({ user }) => user.name,
      );
    },
    [cboId],
  );

/** A task for each gap of a checklist line, and the CBO's assignment if she does not have it yet. */
export async function giveGapTasks(cbo, line, { user, assignment, reaches }, due) {
  const { owner_type, owner_id, owner } = line;
  const name = owner_type === "cbo" ? cbo.name : `${ownerName(owner_type, owner)}, ${cbo.name}`;
  const assigned = { id: assignmentId(user.id, cbo.id), user_id: user.id, cbo_id: cbo.id, withdrawn: false };
  const writes = reaches ? [] : [{ table: "assignments", row: { ...assignment, ...assigned } }];
  for (const { kind } of line.papers.filter((paper) => paper.gap && !paper.assignee)) {
    const id = gapTaskId(user.id, { owner_id, kind });
    const title = t("documents.checklist.taskTitle", { kind: kindName(kind), name }).slice(0, 200);
    const brief = { assignee_id: user.id, title, kind: "documents", target_type: "cbo", target_id: cbo.id, due };
    writes.push({
      table: "tasks",
      row: { ...(await view.get("tasks", id)), id, ...brief, status: "pending", done_on: null },
    });
  }
  await saveRecords(writes);
}

export const useBlockGaps = () =>
  useRemoteQuery(["document-gaps"], () => api.get("/document-gaps", { params: { block: getSession().blockId } }));

import {
  activeMembers,
  currentQuestionnaire,
  evaluationHistory,
  evaluationsOfSubject,
  impactByDomain,
  inRegisterOrder,
  currentMemberIds,
  newId,
  totalOfAnswers,
} from "@cooperative-erp/domain";
import { saveRecord, today, useLiveQuery } from "../records";

/** An SHG's own history, each member's, and the impact over all of them. */
export const useShgEvaluations = (cboId) =>
  useLiveQuery(
    async (view) => {
      const [evaluations, members] = await Promise.all([view.list("evaluations", cboId), view.list("members", cboId)]);
      const historyOf = (kind, id) => evaluationHistory(evaluationsOfSubject(evaluations, kind, id));
      return {
        history: historyOf("cbo", cboId),
        members: inRegisterOrder(activeMembers(members, today())).map((member) => ({
          ...member,
          latest: historyOf("member", member.id).at(-1),
        })),
        impact: impactByDomain(evaluations, currentMemberIds(members, today())),
      };
    },
    [cboId],
  );

/** A member or, with no `memberId`, the SHG itself: `{ kind, subject, stored, history }`. */
export const useSubject = ({ cboId, memberId }) =>
  useLiveQuery(
    async (view) => {
      const kind = memberId ? "member" : "cbo";
      const all = await view.list("evaluations", cboId);
      const subject = memberId ? await view.get("members", memberId) : await view.get("cbos", cboId);
      const stored = evaluationsOfSubject(all, kind, subject?.id);
      return { kind, subject, stored, history: evaluationHistory(stored) };
    },
    [cboId, memberId],
  );

export const blankEvaluation = (kind, subject) => ({
  id: newId(),
  subject_type: kind,
  subject_id: subject.id,
  date: today(),
  questionnaire: currentQuestionnaire(kind).id,
  answers: {},
});

export const saveEvaluation = (evaluation) =>
  saveRecord("evaluations", {
    recorded_at: Date.now(),
    ...evaluation,
    total: totalOfAnswers(evaluation.answers) || 0,
  });

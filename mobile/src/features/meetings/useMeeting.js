import { loadBookFacts, submittedMeetings } from "@cooperative-erp/domain";
import { useIsFocused } from "@react-navigation/native";
import { localValues, today, useLiveQuery } from "../records";
import { meetingDraftKey } from "./meetingValues";

async function loadRepresentatives(view, { parties, meetings, cbo }) {
  if (cbo.type === "SHG") return [];
  const members = await view.getMany("members", parties.map((party) => party.representative_id).filter(Boolean));
  const lastLines = submittedMeetings(meetings).at(-1)?.entries ?? [];
  return parties.map(({ id, representative_id }) => [
    id,
    members.find((member) => member.id === representative_id)?.name ??
      lastLines.find((line) => line.child_cbo_id === id)?.representative ??
      null,
  ]);
}

/** What the meeting screen needs. `meeting` is absent for a new one, which keeps the `day` that it was begun on. */
export const useMeeting = (cboId, meetingId) =>
  useLiveQuery(
    async (view) => {
      const facts = await loadBookFacts(view, cboId);
      if (!facts) return undefined;
      const draft = await localValues.get(meetingDraftKey(cboId, meetingId));
      const meeting = facts.meetings.find(({ id }) => id === meetingId);
      if (meetingId && !meeting) return undefined;
      const representatives = await loadRepresentatives(view, facts);
      return { facts, meeting, day: draft?.begun_on ?? today(), representatives };
    },
    [cboId, meetingId],
  );

/** Whether a new meeting was begun on this device and neither saved nor submitted. */
export function useHasUnsavedMeeting(cboId) {
  const isFocused = useIsFocused();
  return Boolean(useLiveQuery(() => localValues.get(meetingDraftKey(cboId)), [cboId, isFocused]).data);
}

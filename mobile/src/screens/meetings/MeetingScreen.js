import { useMeeting } from "../../features/meetings/useMeeting";
import { DuesGate } from "../../features/training/DuesGate";
import { BooksGate } from "../books/BooksGate";
import { MeetingForm } from "./MeetingForm";
import { SubmittedMeeting } from "./SubmittedMeeting";

export function MeetingScreen({ route: { params } }) {
  const { cboId, meetingId, focus } = params;
  return (
    <BooksGate cboId={cboId} query={useMeeting(cboId, meetingId)}>
      {(data) =>
        data.meeting?.status === "submitted" ? (
          <SubmittedMeeting facts={data.facts} meeting={data.meeting} />
        ) : (
          <DuesGate>
            {(showDues) => <MeetingForm key={meetingId} data={data} focus={focus} showDues={showDues} />}
          </DuesGate>
        )
      }
    </BooksGate>
  );
}

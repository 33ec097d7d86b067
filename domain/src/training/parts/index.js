// An exercise is made of parts, each of a kind listed here. For the data of one part, its kind gives:
//
//   entries(part)              what is marked, with the right values
//   read(part, view, today)    her answers by entry key, from her records
//   papers(part)               the source papers that she works from
//   writes(part, answers)      for kinds that post to the books, the records that those answers stand for
import { cutOffPart } from "./cutOff.js";
import { documentsPart } from "./documents.js";
import { loansPart } from "./loans.js";
import { meetingPart } from "./meeting.js";
import { bearersPart, ekycPart, membersPart } from "./people.js";
import { profilePart, submissionPart } from "./profile.js";

export const PARTS = {
  bearers: bearersPart,
  cut_off: cutOffPart,
  documents: documentsPart,
  ekyc: ekycPart,
  loans: loansPart,
  meeting: meetingPart,
  members: membersPart,
  profile: profilePart,
  submission: submissionPart,
};

import { askForDecision, watchForExcess } from "./bookHooks.service.js";
import { followSessionWithTask } from "./planHooks.service.js";
import {
  endPostsOnLeaving,
  followWithTasks,
  keepApprovedProfile,
  reviewAgainIfChanged,
} from "./profileHooks.service.js";
import { binWithOwner, followConsent, followDocument } from "./documentHooks.service.js";
import { followCourse, markHandIn } from "./marking.service.js";

/**
 * What the server does, in the same transaction, once a checked write is staged: `{ table: [hook] }`.
 * A hook gets `{ table, row, before, tx, ctx }`, with no `row` after a delete. Throwing a Refusal undoes the write.
 */
export const AFTER_SAVE = {
  attempt_comments: [followCourse],
  capacity_plan_items: [followSessionWithTask],
  cbos: [keepApprovedProfile, followWithTasks, binWithOwner],
  documents: [followDocument],
  exercise_attempts: [followCourse],
  hand_ins: [markHandIn, followCourse],
  loans: [askForDecision],
  meetings: [followWithTasks, binWithOwner, watchForExcess],
  members: [reviewAgainIfChanged, endPostsOnLeaving, followConsent, binWithOwner],
  office_bearers: [reviewAgainIfChanged],
  repayments: [watchForExcess],
  vouchers: [watchForExcess],
};

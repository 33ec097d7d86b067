// The figures that the app can suggest for a KPI, each with the records that it comes from.
import { planItemDay } from "../capacity/plan.js";
import { dayAt, daysBetween, groupBy, indexById, sortBy, sumBy } from "../values/index.js";
import { isInSpan, quarterSpan } from "./quarters.js";

const ENTERED_WITHIN_DAYS = 7;

const toTenths = (value) => Math.round(value * 10) / 10;
const measure = (records, value) => ({ value, records: sortBy(records, (record) => record.day) });

const countOf = (records) => measure(records, records.length);
const meanOf = (records, valueOf) =>
  measure(records, records.length > 0 ? toTenths(sumBy(records, valueOf) / records.length) : null);
const percentMet = (records) => meanOf(records, (record) => (record.met ? 100 : 0));

/** Each profile's first approval or return, with who had submitted it. `revisions` are in the order of saving. */
function firstDecisions(revisions) {
  return [...groupBy(revisions, (revision) => revision.id).values()].flatMap((versions) => {
    const at = versions.findIndex(({ status }) => status === "approved" || status === "returned");
    return at > 0 ? [{ ...versions[at], submitted_by: versions[at - 1].updated_by }] : [];
  });
}

/**
 * `{ value, records }` for each of KPI_MEASURES, from one employee's work in one quarter. `value` is null where there
 * is nothing to measure. Work in practice sets counts only through test marks.
 */
export function measureQuarter({ userId, quarter, today, cbos, cboRevisions, meetings, planItems, tasks, marks }) {
  const span = quarterSpan(quarter);
  const real = indexById(cbos.filter((cbo) => !cbo.practice_owner_id));
  const inQuarter = (records) => records.filter((record) => isInSpan(record.day, span));
  const inCbos = (records) =>
    inQuarter(records)
      .filter((record) => real.has(record.cbo_id))
      .map((record) => ({ ...record, cbo_name: real.get(record.cbo_id).name }));

  const recorded = meetings.filter((meeting) => meeting.status === "submitted" && meeting.created_by === userId);
  const meetingRecord = ({ id, cbo_id, date }) => ({ table: "meetings", id, cbo_id, day: date });
  const timedMeetings = recorded.map((meeting) => ({
    ...meetingRecord(meeting),
    met: daysBetween(meeting.date, meeting.entered_on ?? dayAt(meeting.updated_at)) <= ENTERED_WITHIN_DAYS,
  }));
  const profiles = firstDecisions(cboRevisions)
    .filter((decision) => decision.submitted_by === userId)
    .map(({ id, status, updated_at }) => {
      return { table: "cbos", id, cbo_id: id, day: dayAt(updated_at), met: status === "approved" };
    });
  const delivered = planItems
    .filter((item) => item.status === "done" && (item.assignee_id ?? item.updated_by) === userId)
    .map((item) => {
      return {
        table: "capacity_plan_items",
        id: item.id,
        cbo_id: item.cbo_id,
        title: item.module,
        day: planItemDay(item),
      };
    });
  const timedTasks = tasks
    .filter((task) => task.status === "done" || task.due < today)
    .map(({ id, title, due, status, done_on, updated_at }) => {
      return { table: "tasks", id, title, day: due, met: status === "done" && (done_on ?? dayAt(updated_at)) <= due };
    });
  const tests = marks
    .filter((mark) => mark.mode === "test")
    .map(({ id, attempt_id, exercise_id, marked_on, score }) => {
      return { table: "attempt_marks", id, attempt_id, exercise_id, day: marked_on, score };
    });

  return {
    meetings_recorded: countOf(inCbos(recorded.map(meetingRecord))),
    meetings_on_time: percentMet(inCbos(timedMeetings)),
    profiles_first_time: percentMet(inCbos(profiles)),
    tasks_on_time: percentMet(inQuarter(timedTasks)),
    modules_delivered: countOf(inCbos(delivered)),
    test_marks: meanOf(inQuarter(tests), (test) => test.score),
  };
}

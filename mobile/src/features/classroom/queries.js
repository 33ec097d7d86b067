import { courseOf, groupBy, loadExercises, loadProgress, seatId, sortBy } from "@cooperative-erp/domain";
import { useLiveQuery } from "../records";

export const useBatches = () =>
  useLiveQuery(async (view) => {
    const [batches, seats, certificates] = await Promise.all(
      ["batches", "seats", "certificates"].map((table) => view.list(table)),
    );
    const [seated, certified] = [seats, certificates].map((rows) => groupBy(rows, (row) => row.batch_id));
    return sortBy(batches, (batch) => -(batch.updated_at ?? Infinity)).map((batch) => {
      const trainees = seated.get(batch.id) ?? [];
      const holders = new Set(certified.get(batch.id)?.map((row) => row.user_id));
      const complete = trainees.filter((seat) => holders.has(seat.user_id)).length;
      return { id: batch.id, course: courseOf(batch), trainees: trainees.length, complete };
    });
  }, []);

/** The batch, if there is one yet, and the exercises that it may choose among. */
export const useBatchChoices = (batchId) =>
  useLiveQuery(
    async (view) => {
      const batch = batchId && (await view.get("batches", batchId));
      const exercises = (await loadExercises(view)).filter(
        ({ id, retired }) => !retired || batch?.exercise_ids?.includes(id),
      );
      return { batch, exercises };
    },
    [batchId],
  );

export const useTrainee = (userId) =>
  useLiveQuery(
    async (view) => ({
      user: await view.get("users", userId),
      seat: await view.get("seats", seatId(userId)),
      progress: await loadProgress(view, userId),
      certificates: await view.list("certificates", userId),
    }),
    [userId],
  );

export const useOwnExercises = () =>
  useLiveQuery(
    async (view) =>
      sortBy(
        await view.list("custom_exercises"),
        ({ retired }) => Boolean(retired),
        ({ title }) => title,
      ),
    [],
  );

const RECENT_MEETINGS = 60;

/** The latest submitted meetings on this device, any of which can be an exercise's key. */
export const useKeyMeetings = () =>
  useLiveQuery(async (view) => {
    const cbos = await view.getMany("cbos", [...(await view.heldCboIds())]);
    const ofEach = await Promise.all(
      cbos.map(async (cbo) => (await view.list("meetings", cbo.id)).map((meeting) => ({ cbo, meeting }))),
    );
    const submitted = ofEach.flat().filter(({ meeting }) => meeting.status === "submitted");
    return sortBy(submitted, ({ meeting }) => meeting.date)
      .slice(-RECENT_MEETINGS)
      .reverse();
  }, []);

import { newId } from "@cooperative-erp/domain";
import { upsert } from "./client.js";

let people = 0;

/** A batch that `trainer` makes, with `size` new trainees on its roster. */
export async function seatBatch(trainer, size, course) {
  const batch = { id: newId(), name: newId(), ...course };
  await trainer.save(upsert("batches", batch));
  const trainees = Array.from({ length: size }, () => ({
    name: `Trainee ${++people}`,
    phone: String(9_200_000_000 + people),
  }));
  const { data } = await trainer.post(`/batches/${batch.id}/trainees`, { trainees });
  return { batch, trainees: trainees.map((trainee, index) => ({ ...trainee, id: data[index].user_id })) };
}

export async function setUp(trainer, trainees) {
  for (const { id } of trainees) {
    const { status, body } = await trainer.post(`/trainees/${id}/practice-set`, {});
    if (status !== 200) throw new Error(`Not set up: ${JSON.stringify(body)}`);
  }
}

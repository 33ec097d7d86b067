// Holds every request until the simulation decides its fate, so that one seed gives one order of events.
import { newId } from "@cooperative-erp/domain";
import { faults } from "../support/phone.js";

/** With `replayProtection: false` the server never sees an op's id twice, so it cannot recognise a repeat. */
export function createNetwork(random, { replayProtection = true }) {
  const inFlight = [];

  async function reachServer({ config, send }) {
    if (replayProtection || config.url !== "/sync/push") return send();
    const body = JSON.parse(config.data);
    const reply = await send({
      data: JSON.stringify({ ...body, ops: body.ops.map((op) => ({ ...op, id: newId() })) }),
    });
    const answer = JSON.parse(reply.data);
    answer.data.results.forEach((result, index) => (result.id = body.ops[index].id));
    return { ...reply, data: JSON.stringify(answer) };
  }

  /** One hop: a request reaches the server, or a reply reaches the phone. */
  async function advance(call) {
    if (call.outcome) return call.outcome();
    const outcome = await reachServer(call).then(
      (reply) => () => call.resolve(reply),
      (error) => () => call.reject(error),
    );
    return inFlight.push({ ...call, outcome });
  }

  const echoOf = (call) => ({ ...call, outcome: undefined, resolve() {}, reject() {} });
  const take = () => inFlight.splice(random.integer(0, inFlight.length - 1), 1)[0];

  return {
    attach: (config, send) => new Promise((resolve, reject) => inFlight.push({ config, send, resolve, reject })),
    isQuiet: () => inFlight.length === 0,
    /** Any call may go next, which is what delays and reorders them. */
    deliver: () => advance(take()),
    drop() {
      const { config, reject } = take();
      const lost = [faults.unreachable(config), faults.timeout(config), faults.status(config, 503, "UNAVAILABLE")];
      reject(random.pick(lost));
    },
    repeat() {
      const call = take();
      inFlight.push(call, echoOf(call));
    },
  };
}

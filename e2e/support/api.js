// An outside program's view of the server, for setting a scene and for checking what arrived.
import { newId } from "@cooperative-erp/domain";

const OPS_PER_PUSH = 500;

export async function signInByApi(server, phone) {
  const headers = { "content-type": "application/json" };
  async function call(method, path, body) {
    const reply = await fetch(server.url + path, {
      method,
      headers,
      body: body && JSON.stringify(body),
    });
    const answer = await reply.json();
    if (!reply.ok) throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(answer)}`);
    return answer.data;
  }

  await call("POST", "/auth/otp/request", { phone });
  const session = await call("POST", "/auth/otp/verify", { phone, code: await server.codeFor(phone) });
  headers.authorization = `Bearer ${session.token}`;
  const versions = new Map();

  /** Saves `[table, row]` pairs in order, and throws unless all are accepted. */
  async function save(...pairs) {
    const ops = pairs.map(([table, payload]) => {
      const version = Math.max(versions.get(table + payload.id) ?? 0, payload.version ?? 0);
      versions.set(table + payload.id, version + 1);
      return { id: newId(), table, row_id: payload.id, op: "upsert", version, payload };
    });
    for (let start = 0; start < ops.length; start += OPS_PER_PUSH) {
      const batch = ops.slice(start, start + OPS_PER_PUSH);
      const { results } = await call("POST", "/sync/push", { epoch: session.epoch, ops: batch });
      const failed = results.findIndex((result) => result.status !== "ok");
      if (failed >= 0) throw new Error(`${batch[failed].table}: ${JSON.stringify(results[failed])}`);
    }
  }

  /** Every row of a table that this user may see. */
  async function rows(table) {
    const found = new Map();
    for (let page = { more: true, next_since: 0 }; page.more;) {
      page = await call("GET", `/sync/pull?since=${page.next_since}`);
      for (const { row_id, op, payload, version } of page.changes.filter((change) => change.table === table)) {
        if (op === "delete") found.delete(row_id);
        else found.set(row_id, { ...payload, version });
      }
    }
    return [...found.values()];
  }

  return {
    ...session,
    call,
    save,
    rows,
    get: (path) => call("GET", path),
    post: (path, body) => call("POST", path, body),
  };
}

// Calls a running server as an outside program would. It needs no test runner.
import { newId } from "@cooperative-erp/domain";

export const PHONES = { admin: "9000000001", supervisor: "9000000002", otherSupervisor: "9000000003" };

/** Gives `{ status, headers, body, data }`. A `body` is sent as JSON unless it is text, bytes or a form. */
export async function call(url, method, path, { token, body, headers } = {}) {
  const isForm = body instanceof FormData;
  const isRaw = isForm || typeof body === "string" || body instanceof Uint8Array;
  const response = await fetch(url + path, {
    method,
    body: isRaw ? body : JSON.stringify(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isForm && { "content-type": "application/json" }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get("content-type")?.includes("json") && response.status !== 206 && bytes.length > 0;
  const parsed = isJson ? JSON.parse(bytes) : bytes;
  return { status: response.status, headers: response.headers, body: parsed, data: parsed.data };
}

export const upsert = (table, row, version = 0) => ({
  id: newId(),
  table,
  row_id: row.id,
  op: "upsert",
  version,
  payload: row,
});

export const deletion = (table, id, version) => ({ id: newId(), table, row_id: id, op: "delete", version });

/** A signed-in caller: the session's fields, and ways to call with its token. */
export function clientFor(url, session) {
  const send = (method, path, body, headers) => call(url, method, path, { token: session.token, body, headers });
  const client = {
    ...session,
    send,
    get: (path, headers) => send("GET", path, undefined, headers),
    post: (path, body) => send("POST", path, body),
    push: (ops, more) => send("POST", "/sync/push", { epoch: client.epoch, ops, ...more }),
    /** Pushes ops that must all be accepted. */
    async save(...ops) {
      const { data, body } = await client.push(ops);
      const failure = data ? data.results.find(({ status }) => status !== "ok") : body;
      if (failure) throw new Error(`Not saved: ${JSON.stringify(failure)}`);
      return data.results;
    },
    /** Every page of a pull: the last page's fields, with all the changes. */
    async pull(since = 0, query = {}) {
      const changes = [];
      for (let page = { more: true, next_since: since }; ;) {
        const reply = await client.get(`/sync/pull?${new URLSearchParams({ since: page.next_since, ...query })}`);
        if (reply.status !== 200) throw new Error(`Not pulled: ${JSON.stringify(reply.body)}`);
        page = reply.data;
        changes.push(...page.changes);
        if (!page.more) return { ...page, changes };
      }
    },
    /** The rows of one table that she can see, each with its `version`. */
    rows: async (table) =>
      (await client.pull()).changes
        .filter((change) => change.table === table && change.op === "upsert")
        .map(({ payload, version }) => ({ ...payload, version })),
  };
  return client;
}

export async function signIn(url, phone, code = "123456") {
  const { data, body } = await call(url, "POST", "/auth/otp/verify", { body: { phone, code } });
  if (!data) throw new Error(`Not signed in: ${JSON.stringify(body)}`);
  return clientFor(url, data);
}

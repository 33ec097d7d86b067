import { api } from "../../services/api/client";
import { refreshRemote, useRemoteQuery } from "../records";
import { getSession, switchBlock } from "../session";
import { syncNow } from "../sync";

const inBlock = () => ({ params: { block: getSession().blockId } });

// The change is made. If this sync fails, the next one brings it.
const catchUp = () => syncNow().catch(() => {});

async function send(method, path, body) {
  const answer = await api[method](path, body, inBlock());
  await catchUp();
  return answer;
}

export const useAccounts = () => useRemoteQuery(["accounts"], () => api.get("/users", inBlock()));

export async function saveAccount(id, values) {
  await (id ? send("patch", `/users/${id}`, values) : send("post", "/users", values));
  // Her own role, name or block may have changed.
  if (values.active && id === getSession().user?.id) await switchBlock(values.block_id);
  await refreshRemote(["accounts"]);
}

export const savePlace = ({ id, parent_id }, values) =>
  id ? send("patch", `/places/${id}`, values) : send("post", "/places", { ...values, parent_id });

export const importPlaces = (paths) => send("post", "/places/import", { paths });

/** Sends her work first, since the device syncs only the block that she is in. */
export async function workInBlock(blockId) {
  await syncNow();
  await switchBlock(blockId);
  await catchUp();
}

import { refusal } from "@cooperative-erp/domain";

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** The server's base URL for an address as typed, or as copied from a browser that had the app open. */
export function readServerAddress(text) {
  const parts = ADDRESS.exec((text ?? "").trim());
  if (!parts) throw refusal("SERVER_ADDRESS_UNREADABLE", "serverUrl");
  const [, scheme = "http://", host, port = "", path = ""] = parts;
  return `${scheme}${host}${port}`.toLowerCase() + path.replace(/\/app(\/.*)?$|\/+$/, "");
}

import axios, { AxiosError } from "axios";
import { ApiError } from "./ApiError.js";

const TIMEOUT_MS = 30_000;

function errorBody({ data }) {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function toApiError(error) {
  if (!axios.isAxiosError(error)) return error;
  if (!error.response) return new ApiError({ code: error.code === AxiosError.ETIMEDOUT ? "TIMEOUT" : "OFFLINE" });
  const body = errorBody(error.response);
  return new ApiError({ ...(body?.code ? body : { code: "BAD_REPLY" }), status: error.response.status });
}

/**
 * An axios client whose calls resolve to the reply's `data` (its bytes, for a file) and reject with an ApiError.
 * `connection()` gives `{ serverUrl, token }` for each request, or throws to stop it.
 */
export function createApi({ connection, onContact = () => {}, onUnauthorized = () => {}, adapter }) {
  const client = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true }, adapter });

  client.interceptors.request.use((config) => {
    const { serverUrl, token } = connection();
    config.baseURL = serverUrl;
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  const tokenOf = (config) => config.headers.Authorization?.replace("Bearer ", "");

  client.interceptors.response.use(
    ({ data, config, status }) => {
      const isFile = config.responseType === "arraybuffer";
      // A captive portal answers 200 with a page of its own.
      if (!isFile && data?.data === undefined) throw new ApiError({ code: "BAD_REPLY", status });
      onContact(tokenOf(config));
      return isFile ? new Uint8Array(data) : data.data;
    },
    (failure) => {
      const error = toApiError(failure);
      if (error.status === 401 && error.code !== "BAD_REPLY") onUnauthorized(tokenOf(failure.config), error);
      throw error;
    },
  );
  return client;
}

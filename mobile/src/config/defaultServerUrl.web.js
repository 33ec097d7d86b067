/** In a browser, the server that sent the app. */
export const DEFAULT_SERVER_URL = location.origin;

/** The server that a phone offers on the sign-in screen until another address is typed. */
export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? "";

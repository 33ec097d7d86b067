import { sessions } from "../device.js";

/** The signed-in person's axios client. See `createApi`. */
export const { api } = sessions;

import { tidyTyped } from "./typedText.js";

/** The 10 digits of an Indian mobile number, with or without its prefix, or null. */
export const parsePhone = (text) =>
  /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/.exec(tidyTyped(text).replace(/[ ().-]/g, ""))?.[1] ?? null;

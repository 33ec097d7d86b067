const DEVANAGARI_ZERO = 0x966;

/** Typed or pasted text with Latin digits, plain hyphens, single spaces and no invisible marks. */
export const tidyTyped = (text) =>
  String(text ?? "")
    .normalize("NFKC")
    .replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO)
    .replace(/[\u200B-\u200F\u202A-\u202E\uFEFF]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim();

/** A name as it is compared: spacing and letter case make no difference. */
export const foldName = (name) => tidyTyped(name).toLowerCase();

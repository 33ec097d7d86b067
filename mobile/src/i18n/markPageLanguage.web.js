/** Tells screen readers which voice to use. */
export const markPageLanguage = (language) => document.documentElement.setAttribute("lang", language);

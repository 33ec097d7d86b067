/** A phone's screen reader takes the language from the words themselves. */
export const markPageLanguage = () => {};

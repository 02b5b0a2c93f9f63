/** Skips the falsy entries of `texts`. */
export const joinTexts = (texts, separator = ' · ') =>
  texts.filter(Boolean).join(separator);

/** Each language under its own name, so that a user can find theirs in either one. */
export const LANGUAGE_NAMES = { nl: 'Nederlands', en: 'English' };

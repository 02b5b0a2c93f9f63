/** Returns null for a missing or corrupt stored value. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

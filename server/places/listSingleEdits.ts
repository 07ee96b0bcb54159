const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** One edit turns a shorter key into an unrelated name. The upper bound limits the number of index lookups. */
const CORRECTABLE_KEY_PATTERN = /^[a-z]{5,20}$/;

/** Returns the keys that differ from `key` by one deletion, transposition, substitution or insertion. */
export function listSingleEdits(key: string): string[] {
  if (!CORRECTABLE_KEY_PATTERN.test(key)) return [];
  const edits = new Set<string>();
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  return [...edits];
}

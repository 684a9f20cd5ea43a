/** Returns the note on `date` in a roster or a snapshot, or an empty string. */
export function getDayNote({ dayNotes }, date) {
  return dayNotes.find((note) => note.date === date)?.text ?? '';
}

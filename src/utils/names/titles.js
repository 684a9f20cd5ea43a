const LEADING_TITLES_PATTERN =
  /^\s*(?:(?:dr|mr|mrs|ms|miss|mx|prof|rev|sister|nurse)(?:\.\s*|\s+))+(?=\p{L}{2})/iu;

/** "Ben Cole" for "Dr Ben Cole". A title that no name follows, as in "Nurse 2", stays. */
export function removeTitles(displayName) {
  return displayName.replace(LEADING_TITLES_PATTERN, '');
}

export const MAXIMUM_TITLE_LENGTH = 120;

/** The length is counted in code points, so an emoji is not two characters. */
export function findTitleProblem(title: string): 'titleEmpty' | 'titleTooLong' | null {
  if (title === '') {
    return 'titleEmpty';
  }
  return Array.from(title).length > MAXIMUM_TITLE_LENGTH ? 'titleTooLong' : null;
}

/** Appends `suffix`, shortening `title` if the result would exceed the limit. */
export function createCopyTitle(title: string, suffix: string): string {
  const availableLength = MAXIMUM_TITLE_LENGTH - suffix.length - 1;
  return `${Array.from(title).slice(0, availableLength).join('')} ${suffix}`;
}

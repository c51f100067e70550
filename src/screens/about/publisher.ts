import publisherFile from '../../../assets/publisher.json';

/** A field that does not apply is an empty string. */
export type Publisher = typeof publisherFile;

export const PUBLISHER: Publisher = publisherFile;

export function hasImprint(publisher: Publisher): boolean {
  return publisher.name !== '';
}

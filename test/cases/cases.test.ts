import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readCaseFile } from './caseFiles';
import { checkCase } from './checkCase';

const fileNames = readdirSync(__dirname).filter(fileName => fileName.endsWith('.json'));

describe.each(fileNames)('%s', fileName => {
  const cases = readCaseFile(path.join(__dirname, fileName));

  test.each(cases.map(({ name, rawCase }) => [name, rawCase]))('%s', (_name, rawCase) => {
    expect(checkCase(rawCase)).toEqual([]);
  });
});

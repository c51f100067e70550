import path from 'node:path';
import { runCaseFiles } from '../test/cases/caseFiles';

// npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
const filePaths = process.argv.slice(2).map(file => path.resolve(process.env.INIT_CWD ?? '', file));

if (filePaths.length === 0) {
  console.error('Usage: npm run test:cases -- FILE...');
  process.exit(2);
}

const { passedCount, failedCount, messages } = runCaseFiles(filePaths);
console.log([...messages, `${passedCount} passed, ${failedCount} failed`].join('\n'));
process.exitCode = failedCount > 0 ? 1 : 0;

// Checks the native code as far as is possible without a mobile SDK. It compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { codegenConfig } from '../modules/store-billing/package.json';

const MODULE_DIRECTORY = 'modules/store-billing';
const PACKAGE_NAME = codegenConfig.android.javaPackageName;
const PACKAGE_PATH = PACKAGE_NAME.replaceAll('.', '/');

function runCommand(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
}

function readMatches(pattern: RegExp, ...pathSegments: string[]): string[] {
  const text = readFileSync(join(...pathSegments), 'utf8');
  return Array.from(text.matchAll(pattern), ([, match = '']) => match.replace(/\s+/g, ' ').trim());
}

function assertImplemented(declared: string[], implemented: string[], fileName: string): void {
  assert.notEqual(declared.length, 0, `Codegen declared no method for ${fileName}.`);
  const missing = declared.filter(method => !implemented.includes(method));
  assert.deepEqual(missing, [], `${fileName} lacks methods of the generated spec.`);
}

function generateSpecs(outputDirectory: string): void {
  const schemaPath = join(outputDirectory, 'schema.json');
  runCommand(
    'node',
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    join(MODULE_DIRECTORY, codegenConfig.jsSrcsDir),
  );
  for (const platform of ['android', 'ios']) {
    runCommand(
      'node',
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${PACKAGE_NAME}`,
    );
  }
}

function checkKotlinMethodNames(outputDirectory: string): void {
  const specPath = `java/${PACKAGE_PATH}/NativeStoreBillingSpec.java`;
  const sourcePath = `android/src/main/java/${PACKAGE_PATH}/StoreBillingModule.kt`;
  assertImplemented(
    readMatches(/public abstract void (\w+)/g, outputDirectory, specPath),
    readMatches(/override fun (\w+)/g, MODULE_DIRECTORY, sourcePath),
    sourcePath,
  );
}

function checkObjectiveCSignatures(outputDirectory: string): void {
  const specPath = `${codegenConfig.name}/${codegenConfig.name}.h`;
  const sourcePath = 'ios/RCTStoreBilling.mm';
  const promiseMethodPattern = /^- \(void\)([^;{]+\(RCTPromiseRejectBlock\)reject)/gm;
  assertImplemented(
    readMatches(promiseMethodPattern, outputDirectory, specPath),
    readMatches(promiseMethodPattern, MODULE_DIRECTORY, sourcePath),
    sourcePath,
  );
}

function checkCodegen(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'store-billing-'));
  try {
    generateSpecs(outputDirectory);
    checkKotlinMethodNames(outputDirectory);
    checkObjectiveCSignatures(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  console.log('Codegen: both platforms declare every method of the spec.');
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runCommand('npx', '--no', 'react-native', 'config'));
  const { android, ios } = dependencies['store-billing'].platforms;
  assert.equal(android.packageImportPath, `import ${PACKAGE_NAME}.StoreBillingPackage;`);
  assert.equal(android.libraryName, codegenConfig.name);
  assert.match(ios.podspecPath, /StoreBilling\.podspec$/);
  console.log('Autolinking: store-billing is linked on both platforms.');
}

function findSyntaxErrorLines(node: SgNode): number[] {
  // The parser represents a missing token as an empty leaf.
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node.range().start.line + 1] : node.children().flatMap(findSyntaxErrorLines);
}

function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const paths = runCommand(
    'git',
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    '*.swift',
  )
    .trim()
    .split('\n');
  for (const path of paths) {
    const errorLines = findSyntaxErrorLines(parse('swift', readFileSync(path, 'utf8')).root());
    assert.deepEqual(errorLines, [], `${path} has syntax errors in lines ${errorLines}.`);
  }
  console.log(`Swift: ${paths.length} files parse.`);
}

checkCodegen();
checkAutolinking();
checkSwiftSyntax();

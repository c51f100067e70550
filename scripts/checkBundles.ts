/** Builds both release bundles, and fails if one contains development code or exceeds the size limit. */
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { buildReleaseBundle, PLATFORMS } from './releaseBundle';

const MAXIMUM_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)\//;
const HERMESC_DIRECTORY_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Compiles `bundlePath` with Gradle's default Hermes flags and returns the path of the bytecode. */
function compileBytecode(bundlePath: string): string {
  const hermescDirectory = HERMESC_DIRECTORY_BY_HOST[process.platform];
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`,
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

for (const platform of PLATFORMS) {
  const { bundlePath, modulePaths } = buildReleaseBundle(platform);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bundleBytes} bytes of JavaScript, ${bytecodeBytes} bytes of bytecode`,
  );

  const developmentPaths = modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    reportFailure(`${platform}: the release bundle contains ${developmentPaths.join(', ')}`);
  }
  if (bytecodeBytes > MAXIMUM_BYTECODE_BYTES) {
    reportFailure(
      `${platform}: ${bytecodeBytes} bytes of bytecode exceed the limit of ${MAXIMUM_BYTECODE_BYTES}`,
    );
  }
}

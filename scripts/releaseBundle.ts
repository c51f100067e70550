import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

/** Metro writes an index map with one section per module. */
interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

interface ReleaseBundle {
  bundlePath: string;
  /** Every bundled module, relative to the project root and with forward slashes. */
  modulePaths: string[];
}

/** Bundles index.js into build/ with the options that Gradle and Xcode pass for a release. */
export function buildReleaseBundle(platform: (typeof PLATFORMS)[number]): ReleaseBundle {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync('build', { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=build/${platform}-assets`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { sections }: SourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  return { bundlePath, modulePaths };
}

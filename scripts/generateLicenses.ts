/** Writes assets/licenses.json: the notices of the bundled npm packages, the fonts and the native libraries. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import nativeComponents from './licenses/nativeComponents.json';
import packageCopyrights from './licenses/packageCopyrights.json';
import { buildReleaseBundle, PLATFORMS } from './releaseBundle';

interface Notice {
  name: string;
  licenseId: string;
  copyrightLines: string[];
  text: string;
}

const OUTPUT_PATH = 'assets/licenses.json';
/** For packages that are published without their license file. */
const COPYRIGHT_BY_PACKAGE: Record<string, string> = packageCopyrights;
const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^Copyright (\(c\)|©|\d{4}).*$/gim;
const MIT_TITLE_PATTERN = /^(The )?MIT License.*$/m;

/** Removes hard line breaks inside paragraphs, so that the text wraps on a phone and equal texts compare equal. */
function reflowText(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

function readLicenseFile(path: string): Pick<Notice, 'copyrightLines' | 'text'> {
  const content = readFileSync(path, 'utf8');
  return {
    copyrightLines: content.match(COPYRIGHT_LINE_PATTERN) ?? [],
    text: reflowText(content.replace(COPYRIGHT_LINE_PATTERN, '').replace(MIT_TITLE_PATTERN, '')),
  };
}

function readStandardText(licenseId: string): string {
  return readLicenseFile(`scripts/licenses/${licenseId}.txt`).text;
}

function readPackageNotice(directory: string): Notice {
  const { name, license }: { name: string; license: string } = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry => LICENSE_FILE_PATTERN.test(entry));
  if (fileName) {
    return { name, licenseId: license, ...readLicenseFile(`${directory}/${fileName}`) };
  }
  const copyrightLine = COPYRIGHT_BY_PACKAGE[name];
  if (!copyrightLine) {
    throw new Error(
      `${name} has no license file. Add its copyright line to scripts/licenses/packageCopyrights.json.`,
    );
  }
  return {
    name,
    licenseId: license,
    copyrightLines: [copyrightLine],
    text: readStandardText(license),
  };
}

/** Direct dependencies are added because their native code is linked even if no module is bundled. */
function listPackageDirectories(): string[] {
  const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(
    readFileSync('package.json', 'utf8'),
  );
  const directDirectories = Object.entries(dependencies)
    .filter(([, version]) => !version.startsWith('file:'))
    .map(([name]) => `node_modules/${name}`);
  const bundledDirectories = PLATFORMS.flatMap(
    platform => buildReleaseBundle(platform).modulePaths,
  ).flatMap(modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

function listNotices(): Notice[] {
  const notices = [
    ...listPackageDirectories().map(readPackageNotice),
    ...nativeComponents.map(component => ({
      ...component,
      text: readStandardText(component.licenseId),
    })),
    {
      name: 'IBM Plex Sans',
      licenseId: 'OFL-1.1',
      ...readLicenseFile('assets/fonts/IBMPlexSans-OFL.txt'),
    },
    {
      name: 'Source Serif 4',
      licenseId: 'OFL-1.1',
      ...readLicenseFile('assets/fonts/SourceSerif4-OFL.txt'),
    },
  ];
  // A package that is installed in several versions gets one notice.
  const noticeByName = new Map(notices.map(notice => [notice.name, notice]));
  return [...noticeByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

const notices = listNotices();
const texts = [...new Set(notices.map(notice => notice.text))];
const components = notices.map(({ text, ...notice }) => ({
  ...notice,
  textIndex: texts.indexOf(text),
}));
writeFileSync(OUTPUT_PATH, JSON.stringify({ components, texts }, null, 2) + '\n');
console.log(
  `Wrote ${components.length} components and ${texts.length} license texts to ${OUTPUT_PATH}.`,
);

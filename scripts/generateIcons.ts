/** Renders every Android, iOS and store icon from assets/icon/icon.svg. */
import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { findChromiumPath } from './findChromium';

interface IconFile {
  path: string;
  sizePx: number;
  /** CSS rules applied to the SVG. */
  styles: string[];
}

const ICON_SVG = readFileSync('assets/icon/icon.svg', 'utf8');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Streitwerk/Images.xcassets';
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Only adaptive layers use the whole 108-unit canvas; every other icon shows its central 72 units.
const CROPPED = 'svg { scale: 1.5 }';
const CIRCLE = 'div { border-radius: 50% }';
const ROUNDED_SQUARE = 'div { border-radius: 22.5% }';
const LEGACY_PADDING = 'div { inset: calc(100% * 2 / 48) }';
const NO_BACKGROUND = '#background { display: none }';
const BLACK_BACKGROUND = '#background { fill: black }';
const NO_MARK = '#mark { display: none }';
const WHITE_MARK = '#mark { fill: white }';

function listAndroidIcons(density: string, scale: number): IconFile[] {
  const pathPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  const legacySizePx = 48 * scale;
  const layerSizePx = 108 * scale;
  const legacyStyles = [CROPPED, LEGACY_PADDING];
  return [
    { path: `${pathPrefix}.png`, sizePx: legacySizePx, styles: [...legacyStyles, ROUNDED_SQUARE] },
    { path: `${pathPrefix}_round.png`, sizePx: legacySizePx, styles: [...legacyStyles, CIRCLE] },
    { path: `${pathPrefix}_background.png`, sizePx: layerSizePx, styles: [NO_MARK] },
    { path: `${pathPrefix}_foreground.png`, sizePx: layerSizePx, styles: [NO_BACKGROUND] },
    {
      path: `${pathPrefix}_monochrome.png`,
      sizePx: layerSizePx,
      styles: [NO_BACKGROUND, WHITE_MARK],
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_icon.png`,
      sizePx: 160 * scale,
      styles: [CROPPED, CIRCLE],
    },
  ];
}

/** Xcode derives every home screen, Settings and Spotlight size from the 1024 px icons. */
function listIosIcons(): IconFile[] {
  const pathPrefix = `${IOS_ASSETS}/AppIcon.appiconset/AppIcon`;
  return [
    { path: `${pathPrefix}.png`, sizePx: 1024, styles: [CROPPED] },
    { path: `${pathPrefix}-dark.png`, sizePx: 1024, styles: [CROPPED, NO_BACKGROUND] },
    {
      path: `${pathPrefix}-tinted.png`,
      sizePx: 1024,
      styles: [CROPPED, BLACK_BACKGROUND, WHITE_MARK],
    },
    ...[2, 3].map(scale => ({
      path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      sizePx: 120 * scale,
      styles: [CROPPED, ROUNDED_SQUARE],
    })),
  ];
}

/** Chromium writes an opaque image without an alpha channel, which the App Store requires. */
async function renderIcon(page: Page, { path, sizePx, styles }: IconFile): Promise<void> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; overflow: hidden }
      ${styles.join('\n')}
    </style>
    <div>${ICON_SVG}</div>`);
  await page.screenshot({ path, omitBackground: true });
}

async function generateIcons(): Promise<void> {
  const iconFiles = [
    ...Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(([density, scale]) =>
      listAndroidIcons(density, scale),
    ),
    ...listIosIcons(),
    { path: 'assets/icon/play-store.png', sizePx: 512, styles: [CROPPED] },
  ];
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const iconFile of iconFiles) {
    await renderIcon(page, iconFile);
  }
  await browser.close();
  console.log(`Wrote ${iconFiles.length} icons.`);
}

generateIcons();

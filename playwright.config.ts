import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;
// Named after the port, so that runs on different ports do not share a directory.
const runDirectory = `build/e2e-${port}`;
const outDirOption = `--outDir ../../${runDirectory}/preview`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${runDirectory}/results`,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL,
    viewport: { width: Number(process.env.PREVIEW_WIDTH ?? 360), height: 780 },
    locale: process.env.PREVIEW_LOCALE ?? 'de-DE',
    hasTouch: true,
    isMobile: true,
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.capture.ts', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'scripts/bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
  webServer: {
    command: `vite build -l error ${outDirOption} && vite preview ${outDirOption} --host 127.0.0.1 --port ${port} --strictPort`,
    url: baseURL,
    timeout: 180_000,
  },
});

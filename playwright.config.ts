import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/findChromium';

const PORT = 4173;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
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
    command: `vite build -l error && vite preview --host 127.0.0.1 --port ${PORT} --strictPort`,
    url: baseURL,
    timeout: 180_000,
  },
});

const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./dev/scripts/findChromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildServer.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'contract', testDir: 'e2e/contract' },
    { name: 'card', testDir: 'e2e/card' },
    { name: 'app-build', testMatch: 'support/buildApp.js' },
    { name: 'app', testDir: 'e2e/app', dependencies: ['app-build'] },
    { name: 'screens', testDir: 'e2e/screens', dependencies: ['app-build'], timeout: 300_000 },
  ],
});

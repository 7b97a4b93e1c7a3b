// Draws Backsoon's mark and renders every image in assets/.
// Run it with `node dev/scripts/renderIcons.js`.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const BRAND_COLOR = '#C23553';

// All shapes use a 100 by 100 canvas: a house, and an arrow that circles back around a heart.
const DEFINITIONS = `
  <linearGradient id="gradient" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#FFD3DA" />
    <stop offset="0.5" stop-color="#ECECFB" />
    <stop offset="1" stop-color="#D3F8D6" />
  </linearGradient>
  <path id="house" d="M50 11 87 40V88H13V40Z" stroke-width="16" stroke-linejoin="round" />
  <g id="emblem" stroke-linecap="round" stroke-linejoin="round">
    <path d="M29.8 48.6A23 23 0 1 1 28.4 67.4" fill="none" stroke-width="6.5" />
    <path d="M24.6 42.2 24.9 54 35 47.6Z" stroke-width="4" />
    <path stroke="none" transform="translate(.6 0)" d="M50 70.5C43 65.5 39 61.5 39 56.8
      39 53.2 41.7 50.8 44.9 50.8 47.1 50.8 49 52 50 53.9 51 52 52.9 50.8
      55.1 50.8 58.3 50.8 61 53.2 61 56.8 61 61.5 57 65.5 50 70.5Z" />
  </g>
  <mask id="mark">
    <use href="#house" fill="white" stroke="white" />
    <use href="#emblem" fill="black" stroke="black" />
  </mask>`;

const GRADIENT_BACKGROUND = '<rect width="100" height="100" fill="url(#gradient)" />';

function scaleAroundCenter(shapes, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${shapes}</g>`;
}

function drawSilhouette(color, scale) {
  const shape = `<rect width="100" height="100" fill="${color}" mask="url(#mark)" />`;
  return scaleAroundCenter(shape, scale);
}

function drawColoredMark(scale) {
  const shapes = `
    <use href="#house" fill="${BRAND_COLOR}" stroke="${BRAND_COLOR}" />
    <use href="#emblem" fill="white" stroke="white" />`;
  return scaleAroundCenter(shapes, scale);
}

// Android crops an adaptive icon to as little as the central 61% circle.
const IMAGES = [
  { name: 'icon', size: 1024, shapes: GRADIENT_BACKGROUND + drawColoredMark(0.66) },
  { name: 'adaptive-icon-background', size: 432, shapes: GRADIENT_BACKGROUND },
  { name: 'adaptive-icon-foreground', size: 1024, shapes: drawColoredMark(0.44) },
  { name: 'adaptive-icon-monochrome', size: 1024, shapes: drawSilhouette('black', 0.44) },
  { name: 'splash-icon', size: 1024, shapes: drawColoredMark(0.7) },
  { name: 'notification-icon', size: 96, shapes: drawSilhouette('white', 0.92) },
  { name: 'brand-mark', size: 144, shapes: drawSilhouette(BRAND_COLOR, 1) },
  { name: 'favicon', size: 48, shapes: drawColoredMark(1) },
];

async function renderIcons() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  const page = await browser.newPage();
  for (const { name, size, shapes } of IMAGES) {
    await page.setContent(`
      <svg viewBox="0 0 100 100" width="${size}" height="${size}" style="display: block">
        <defs>${DEFINITIONS}</defs>${shapes}
      </svg>`);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

renderIcons();

// Draws the app icons and the splash image in assets/ from the logo in constants/.
import { chromium } from '@playwright/test'

import { BRAND_COLORS, LIGHT_COLORS } from '@/constants/colors'
import { LOGO_PATH, LOGO_SIZE } from '@/constants/logo'
import { findChromium } from '@/e2e/findChromium'

const CANVAS_SIZE = 1024

const STRIPES = [0, 1, 2, 3]
  .map((stripeIndex) => `M${200 + stripeIndex * 360} 0h180l-410 1024h-180z`)
  .join('')

const BACKGROUND = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="${BRAND_COLORS.gradient[0]}"/>
    <stop offset="1" stop-color="${BRAND_COLORS.gradient[2]}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#brand)"/>
  <path d="${STRIPES}" fill="${BRAND_COLORS.stripe}"/>`

/** `canvasShare` is the logo's width as a share of the canvas. */
function drawLogo(canvasShare: number, color: string): string {
  const size = CANVAS_SIZE * canvasShare
  const offset = (CANVAS_SIZE - size) / 2
  return `<path d="${LOGO_PATH}" fill="${color}" transform="translate(${offset} ${offset}) scale(${size / LOGO_SIZE})"/>`
}

/** An adaptive icon keeps only a central circle of 61% of the canvas under every mask. */
const ADAPTIVE_LOGO_SHARE = 0.44

const IMAGES = {
  icon: BACKGROUND + drawLogo(0.62, BRAND_COLORS.lime),
  'android-icon-background': BACKGROUND,
  'android-icon-foreground': drawLogo(ADAPTIVE_LOGO_SHARE, BRAND_COLORS.lime),
  'android-icon-monochrome': drawLogo(ADAPTIVE_LOGO_SHARE, LIGHT_COLORS.onBrand),
  'splash-icon': drawLogo(0.66, BRAND_COLORS.lime),
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } })
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg style="position:fixed;inset:0" width="100%" height="100%">${content}</svg>`,
    )
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void renderIcons()

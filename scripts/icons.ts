// Draws the app's icon, splash mark and web icon from app/assets/mark.svg.
import { readFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { LOOKS } from '../app/src/theme/looks'
import { CHROMIUM } from './chromium'

const mark = readFileSync('app/assets/mark.svg', 'utf8')
const green = `linear-gradient(${LOOKS.emerald.ground.join()})`
const IMAGES = [
  { name: 'icon', size: 1024, background: green, zoom: 1.25 },
  { name: 'mark', size: 512, background: 'none', zoom: 1 },
  { name: 'homeIcon', size: 192, background: LOOKS.emerald.ground[0], zoom: 1.4 },
]

const browser = await chromium.launch(CHROMIUM)
for (const { name, size, background, zoom } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden; background: ${background} } svg { display: block; scale: ${zoom} }</style>${mark}`,
  )
  await page.screenshot({ path: `app/assets/${name}.png`, omitBackground: true })
}
await browser.close()

import { readFileSync } from 'node:fs'
import { WEB_PAGES, type WebPage } from '../../core/src'
import { bundleApp, bundleScript, importFromApp } from './bundle'
import { buildFonts } from './fonts'
import { precompress, publish, publishAsset } from './output'
import { pageHtml } from './page'

const ENTRY = 'app/web/main.tsx'
const TEACHERS_PART = 'app/src/screens/teacher/everyday.ts'

export async function buildWeb(): Promise<void> {
  const fonts = await buildFonts()
  const filesOf = await bundleApp(ENTRY, fonts.glyphs)
  const favicon = publishAsset('favicon.png', readFileSync('app/assets/favicon.png'))
  const early = publishAsset('early.js', await bundleScript('app/web/early.ts'))
  const { drawFirstScreen } = await importFromApp<{
    drawFirstScreen(page: WebPage): { styles: string; screen: string }
  }>('app/web/firstScreens.tsx')

  for (const page of WEB_PAGES) {
    const { styles, screen } = drawFirstScreen(page)
    const files = page === 'teacher' ? filesOf(ENTRY, TEACHERS_PART) : filesOf(ENTRY)
    const head = [
      `<script src="${early}" async fetchpriority="high"></script>`,
      `<link rel="icon" href="${favicon}">`,
      `<style>${fonts.css}</style>`,
      styles,
    ]
    const scripts = files.filter((file) => file.endsWith('.js'))
    publish(`${page}.html`, pageHtml({ scripts, head: head.join('\n'), body: screen }))
  }
  await precompress()
}

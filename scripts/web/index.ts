import { WEB_PAGES, type WebPage } from '../../core/src'
import { bundleApp, bundleScript, importFromApp } from './bundle'
import { buildFonts } from './fonts'
import { publishManifest } from './manifest'
import { precompress, publish, publishAsset } from './output'
import { pageHtml } from './page'

const ENTRY = 'app/web/main.tsx'
const TEACHERS_PART = 'app/src/screens/teacher/everyday.ts'
const OFFLINE_PAGE = '/student.html'

/** `build` tells this build from any other: an open tab compares its own with the server's. */
export async function buildWeb(build: string): Promise<void> {
  const fonts = await buildFonts()
  const filesOf = await bundleApp(ENTRY, fonts.glyphs)
  const early = publishAsset('early.js', await bundleScript('app/web/early.ts'))
  const head = `<meta name="build" content="${build}">
<script src="${early}" async fetchpriority="high"></script>
${publishManifest()}
<style>${fonts.css}</style>`

  const { drawFirstScreen } = await importFromApp<{
    drawFirstScreen(page: WebPage): { styles: string; screen: string }
  }>('app/web/firstScreens.tsx')
  for (const page of WEB_PAGES) {
    const { styles, screen } = drawFirstScreen(page)
    const scripts = page === 'teacher' ? filesOf(ENTRY, TEACHERS_PART) : filesOf(ENTRY)
    publish(`${page}.html`, pageHtml({ scripts, head: head + styles, body: screen }))
  }

  const KEPT_FILES = [
    { url: OFFLINE_PAGE, revision: build },
    ...[early, ...filesOf(ENTRY), ...fonts.usual].map((url) => ({ url, revision: null })),
  ]
  publish('worker.js', await bundleScript('app/web/worker.ts', { KEPT_FILES, OFFLINE_PAGE }))
  publish('build.txt', build)
  await precompress()
}

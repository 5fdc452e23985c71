import { WEB_PAGES, type WebPage } from '../../core/src'
import { bundleApp, bundleScript, importFromApp } from './bundle'
import { buildFonts } from './fonts'
import { publishManifest } from './manifest'
import { precompress, publish, publishAsset } from './output'
import { pageHtml } from './page'

const ENTRY = 'app/web/main.ts'
const FIRST_PART = [ENTRY, 'app/web/start.tsx']
const STUDENTS_PART = [...FIRST_PART, 'app/src/screens/forms.ts']
const TEACHERS_PART = [...FIRST_PART, 'app/src/screens/teacher/everyday.ts']
const OFFLINE_PAGE = '/student.html'

/** `build` tells this build from any other: an open tab compares its own with the server's. */
export async function buildWeb(build: string): Promise<void> {
  const fonts = await buildFonts()
  const filesOf = await bundleApp(ENTRY, fonts.glyphs)
  const early = publishAsset('early.js', await bundleScript('app/web/early.ts'))
  const head = `<meta name="build" content="${build}">
<script src="${early}"></script>
${publishManifest()}
<style>${fonts.css}</style>`

  const { drawFirstScreen } = await importFromApp<{
    drawFirstScreen(page: WebPage): { styles: string; screen: string }
  }>('app/web/firstScreens.tsx')
  const usual = [...filesOf(...STUDENTS_PART), ...fonts.usual]
  for (const page of WEB_PAGES) {
    const { styles, screen } = drawFirstScreen(page)
    const scripts = filesOf(...(page === 'teacher' ? TEACHERS_PART : FIRST_PART))
    const later = usual.filter((file) => !scripts.includes(file))
    publish(`${page}.html`, pageHtml({ scripts, later, head: head + styles, body: screen }))
  }

  const KEPT_FILES = [
    { url: OFFLINE_PAGE, revision: build },
    ...[early, ...usual].map((url) => ({ url, revision: null })),
  ]
  publish('worker.js', await bundleScript('app/web/worker.ts', { KEPT_FILES, OFFLINE_PAGE }))
  publish('build.txt', build)
  await precompress()
}

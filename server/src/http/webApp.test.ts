import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, it } from 'vitest'
import { testApi, testFolder } from '../testing/harness'

it('tells caches that a file depends on the encodings accepted', async () => {
  const webRoot = testFolder()
  for (const name of ['teacher.html', 'app.js']) {
    writeFileSync(join(webRoot, name), name)
    writeFileSync(join(webRoot, `${name}.gz`), gzipSync(name))
  }
  const { server } = await testApi({ webRoot })
  for (const url of ['/app.js', '/teacher/classes']) {
    for (const encoding of ['gzip', 'identity']) {
      const { headers } = await server.inject({ url, headers: { 'accept-encoding': encoding } })
      expect([headers['content-encoding'] ?? 'identity', headers.vary]).toEqual([
        encoding,
        'Accept-Encoding',
      ])
    }
  }
})

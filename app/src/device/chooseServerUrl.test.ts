import { expect, it } from 'vitest'
import { chooseServerUrl } from './chooseServerUrl'

it.each([
  [{ development: false, setting: 'https://peer.example/' }, 'https://peer.example'],
  [{ development: false, setting: 'http://peer.example' }, null],
  [{ development: false }, null],
  [
    { development: false, setting: 'https://peer.example', pageOrigin: 'https://here.example' },
    'https://here.example',
  ],
  [{ development: true, metroHost: '192.0.2.7:8081' }, 'http://192.0.2.7:3000'],
  [
    { development: true, metroHost: '192.0.2.7:8081', setting: 'http://127.0.0.1:4000' },
    'http://127.0.0.1:4000',
  ],
])('%o gives %s', (build, url) => expect(chooseServerUrl(build)).toBe(url))

import { readFileSync } from 'node:fs'
import { expo } from '../../app/app.json'
import { publish, publishAsset } from './output'

const image = (name: string): string => publishAsset(name, readFileSync(`app/assets/${name}`))

/** Publishes what a home screen needs, and gives the page's links to it. */
export function publishManifest(): string {
  const [small, large] = [image('homeIcon.png'), image('icon.png')]
  const manifest = {
    id: '/',
    name: expo.name,
    short_name: expo.name,
    start_url: '/',
    display: 'standalone',
    background_color: expo.web.themeColor,
    theme_color: expo.web.themeColor,
    icons: [
      { src: small, sizes: '192x192', type: 'image/png' },
      { src: large, sizes: '1024x1024', type: 'image/png', purpose: 'any maskable' },
    ],
  }
  return `<link rel="icon" href="${small}">
<link rel="apple-touch-icon" href="${small}">
<link rel="manifest" href="${publish('app.webmanifest', JSON.stringify(manifest))}">`
}

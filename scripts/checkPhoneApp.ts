// What can be checked without a phone or its SDK: both bundles, and the native projects' settings.
import assert from 'node:assert/strict'
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { expo } from './expo'

const scratch = mkdtempSync(join(tmpdir(), 'classround-phone-'))
process.once('exit', () => rmSync(scratch, { recursive: true }))
const read = (path: string): string => readFileSync(join(scratch, path), 'utf8')

// Hermes has no compiler for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
expo(
  'app',
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  '.expo/bundles',
  ...bytecode,
)
for (const platform of ['android', 'ios']) {
  assert.equal(readdirSync(`app/.expo/bundles/_expo/static/js/${platform}`).length, 1)
}

// Prebuild rewrites package.json, so it runs on a copy.
for (const name of ['app.json', 'app.config.js', 'package.json', 'assets'])
  cpSync(join('app', name), join(scratch, name), { recursive: true })
symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'))
process.env.APP_LINK_HOSTS = 'peer.school.example'
expo(scratch, 'prebuild', '--no-install')

const manifest = read('android/app/src/main/AndroidManifest.xml')
const permissions = (xml: string, removed: boolean): string[] =>
  [...xml.matchAll(/<uses-permission[^>]*?android\.permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name!)
const { dependencies } = JSON.parse(read('package.json'))
// Gradle merges in each library's own manifest, less what ours removes.
const libraries = Object.keys(dependencies).map((name) => {
  const path = `node_modules/${name}/android/src/main/AndroidManifest.xml`
  return existsSync(path) ? readFileSync(path, 'utf8') : ''
})
const asked = new Set([manifest, ...libraries].flatMap((xml) => permissions(xml, false)))
for (const name of permissions(manifest, true)) asked.delete(name)
assert.deepEqual([...asked].sort(), ['ACCESS_NETWORK_STATE', 'INTERNET'])
assert.match(manifest, /android:allowBackup="false"/)
assert.match(manifest, /android:usesCleartextTraffic="false"/)
assert.match(manifest, /android:scheme="classround"/)
assert.match(manifest, /android:host="peer.school.example" android:pathPrefix="\/student"/)

assert.match(read('ios/Classround/Classround.entitlements'), /applinks:peer.school.example/)
const plist = read('ios/Classround/Info.plist')
assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>classround</)
assert.doesNotMatch(plist, /UsageDescription/)
assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
console.log('Both bundles export, and the native projects ask only for the network.')

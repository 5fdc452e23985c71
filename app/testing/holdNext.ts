/** Keeps the next matching request from the server until the returned function is called. */
export function holdNext(route) {
  const usual = globalThis.fetch
  let letThrough
  const held = new Promise((resolve) => (letThrough = resolve))
  globalThis.fetch = async (url, init) => {
    if (route.test(`${init.method} ${new URL(url).pathname}`)) {
      globalThis.fetch = usual
      await held
    }
    return usual(url, init)
  }
  return letThrough
}

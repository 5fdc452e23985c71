/** Takes a link's secret out of the address bar and the tab's history. */
function takeLink(): string | undefined {
  const { href, hash, pathname, search } = location
  if (!hash) return undefined
  history.replaceState(history.state, '', pathname + search)
  return href
}

export function watchOpenedLinks(receive: (link: string) => void): () => void {
  function look(): void {
    const link = takeLink()
    if (link) receive(link)
  }
  look()
  addEventListener('hashchange', look)
  return () => removeEventListener('hashchange', look)
}

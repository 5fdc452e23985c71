import { Linking } from 'react-native'

/** The link that started the app, and any that is opened while it runs. */
export function watchOpenedLinks(receive: (link: string) => void): () => void {
  const take = (url: string | null | undefined): void =>
    void (url && receive(url.replace(/^classround:/, 'https:')))
  void Linking.getInitialURL().then(take, () => {})
  const subscription = Linking.addEventListener('url', ({ url }) => take(url))
  return () => subscription.remove()
}

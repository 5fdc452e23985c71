import { setStringAsync } from 'expo-clipboard'

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false)
  if (!copied) throw new Error('That could not be copied.')
}

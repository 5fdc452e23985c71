import { WEB_SESSION as KEY } from './keys'

// On a shared computer, another tab must not go on showing someone who has signed out.
globalThis.window?.addEventListener('storage', ({ key }) => key === KEY && location.reload())

export const readVault = async (): Promise<string | null> => localStorage.getItem(KEY)
export const writeVault = async (value: string): Promise<void> => localStorage.setItem(KEY, value)
export const emptyVault = async (): Promise<void> => localStorage.removeItem(KEY)

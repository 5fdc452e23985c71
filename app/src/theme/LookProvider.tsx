import { setBackgroundColorAsync } from 'expo-system-ui'
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react'
import { AccessibilityInfo, useColorScheme } from 'react-native'
import { usePreference } from '../storage/usePreference'
import { LOOKS, type Ink, type Look, type SurfaceName } from './looks'

export const LOOK_CHOICES = ['system', 'light', 'emerald', 'dark'] as const
export type LookChoice = (typeof LOOK_CHOICES)[number]

interface Appearance {
  look: Look
  choice: LookChoice
  choose: (choice: LookChoice) => void
  reducedMotion: boolean
}

const AppearanceContext = createContext<Appearance>({
  look: LOOKS.light,
  choice: 'system',
  choose: () => {},
  reducedMotion: false,
})

/** What lies behind a component. Cards and bars set it, so their content picks legible colours. */
export const Surface = createContext<SurfaceName>('ground')

export const useAppearance = (): Appearance => use(AppearanceContext)
export const useLook = (): Look => useAppearance().look
export const useInk = (): Ink => useLook().inks[use(Surface)]

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false)
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced)
    return () => subscription.remove()
  }, [])
  return reduced
}

export function LookProvider({ children }: { children: ReactNode }): ReactNode {
  const [choice, choose] = usePreference('theme', LOOK_CHOICES)
  const systemLook = useColorScheme() === 'dark' ? 'dark' : 'light'
  const look = LOOKS[choice === 'system' ? systemLook : choice]
  const reducedMotion = useReducedMotion()
  useEffect(() => void setBackgroundColorAsync(look.ground[1]), [look])
  const value = useMemo(
    () => ({ look, choice, choose, reducedMotion }),
    [look, choice, choose, reducedMotion],
  )
  return <AppearanceContext value={value}>{children}</AppearanceContext>
}

/** For a screen that has one look whatever the theme. */
export function FixedLook({ look, children }: { look: Look; children: ReactNode }): ReactNode {
  const appearance = useAppearance()
  const value = useMemo(() => ({ ...appearance, look }), [appearance, look])
  return <AppearanceContext value={value}>{children}</AppearanceContext>
}

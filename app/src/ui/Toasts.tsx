import { wasRefused } from '@classround/core'
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN, GAP } from '../theme/measures'
import { Button } from './Button'
import { Card } from './Card'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** With no text, takes the current toast away. */
type ShowToast = (text: string | undefined, action?: { label: string; onPress: () => void }) => void

const SHOWN_MS = { plain: 4000, withAction: 12_000 }
const ABOVE_FOOTER = 84

const ToastContext = createContext<ShowToast>(() => {})
export const useToast = (): ShowToast => use(ToastContext)

/** Runs a one-tap action. If it fails, a toast says why and offers Retry. */
export function useAttempt(): (action: () => Promise<unknown>) => void {
  const toast = useToast()
  return useCallback(
    function attempt(action: () => Promise<unknown>): void {
      action().catch((error: Error) =>
        toast(
          error.message,
          wasRefused(error) ? undefined : { label: 'Retry', onPress: () => attempt(action) },
        ),
      )
    },
    [toast],
  )
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Parameters<ShowToast>>()
  const show = useCallback<ShowToast>((...shown) => setToast(shown), [])
  const bottom = useSafeAreaInsets().bottom + ABOVE_FOOTER
  const [text, action] = toast ?? []
  useAnnouncement(text)
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(
      () => setToast(undefined),
      toast[1] ? SHOWN_MS.withAction : SHOWN_MS.plain,
    )
    return () => clearTimeout(timer)
  }, [toast])
  return (
    <ToastContext value={show}>
      {children}
      <View role="status" aria-live="polite" style={[styles.stage, { bottom }]}>
        {!!text && (
          <Card hero style={[styles.toast, !action && styles.untouchable]}>
            <Text size="small" grow style={styles.text}>
              {text}
            </Text>
            {action && (
              <Button
                kind="bare"
                label={action.label}
                onPress={() => {
                  setToast(undefined)
                  action.onPress()
                }}
              />
            )}
          </Card>
        )}
      </View>
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: GAP.gutter,
    right: GAP.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN.narrow - 2 * GAP.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    borderWidth: 2,
  },
  text: { paddingVertical: GAP.md },
  untouchable: { pointerEvents: 'none' },
})

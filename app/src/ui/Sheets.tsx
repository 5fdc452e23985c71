import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { createContext, use, useEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Button } from './Button'
import { Row, Rows, type RowProps } from './Row'
import { SheetFrame } from './SheetFrame'
import { SubmitButton } from './SubmitButton'
import { Text } from './Text'
import { useToast } from './Toasts'

interface Question {
  title: string
  body: ReactNode
  label: string
  cancelLabel?: string
  danger?: boolean
  /** A failure is shown in the sheet, with Retry. */
  run: () => unknown
}

type MenuItem = RowProps & { onPress: () => void }

interface SheetControl {
  show(title: string, content: ReactNode): void
  menu(title: string, items: (MenuItem | false)[], intro?: string): void
  confirm(question: Question): void
  close(): void
}

const SheetContext = createContext<SheetControl | null>(null)
export const useSheet = (): SheetControl => use(SheetContext)!

function Confirmation({ question, onDone }: { question: Question; onDone: () => void }): ReactNode {
  const { body, label, cancelLabel = 'Cancel', danger, run } = question
  const toast = useToast()
  const showing = useRef(false)
  useEffect(() => {
    showing.current = true
    return () => void (showing.current = false)
  }, [])
  const write = useMutation({
    mutationFn: async () => run(),
    onSuccess: onDone,
    // The sheet may have been dismissed while the call was on its way.
    onError: ({ message }) => showing.current || toast(message),
  })
  return (
    <>
      {typeof body === 'string' ? <Text>{body}</Text> : body}
      <SubmitButton
        write={write}
        label={label}
        busyLabel="One moment…"
        danger={danger}
        onPress={write.mutate}
      />
      <Button kind="outline" label={cancelLabel} onPress={onDone} />
    </>
  )
}

/** One sheet at a time, above every screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<{ title: string; content: ReactNode }>()
  const control = useMemo((): SheetControl => {
    const close = (): void => setSheet(undefined)
    const show: SheetControl['show'] = (title, content) => setSheet({ title, content })
    return {
      show,
      close,
      menu: (title, items, intro) =>
        show(
          title,
          <>
            {!!intro && <Text>{intro}</Text>}
            <Rows choice={items.some((item) => item && 'chosen' in item) ? title : undefined}>
              {items.map(
                (item, index) =>
                  item && (
                    <Row
                      key={index}
                      {...item}
                      onPress={() => {
                        close()
                        item.onPress()
                      }}
                    />
                  ),
              )}
            </Rows>
          </>,
        ),
      confirm(question) {
        // The action may have opened another sheet, which must stay.
        const onDone = (): void =>
          setSheet((open) => (open?.title === question.title ? undefined : open))
        show(
          question.title,
          <Confirmation key={question.title} question={question} onDone={onDone} />,
        )
      },
    }
  }, [])
  // A sheet belongs to the screen that opened it, and the browser's Back can take that away.
  const navigation = useNavigation()
  useEffect(() => navigation.addListener('state', control.close), [navigation, control])
  return (
    <SheetContext value={control}>
      <View style={styles.fill} aria-hidden={!!sheet && Platform.OS !== 'web'}>
        {children}
      </View>
      {sheet && (
        <SheetFrame label={sheet.title} onClose={control.close}>
          {sheet.content}
        </SheetFrame>
      )}
    </SheetContext>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

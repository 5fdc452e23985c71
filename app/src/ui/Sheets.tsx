import { useNavigation } from '@react-navigation/native'
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Confirmation, type Question } from './Confirmation'
import { Row, Rows, type RowProps } from './Row'
import { SheetFrame } from './SheetFrame'
import { Text } from './Text'

export type { Question }

interface Sheet {
  title: string
  content: ReactNode
  busy?: boolean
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

/** One sheet at a time, above every screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<Sheet>()
  const control = useMemo((): SheetControl => {
    let asked = 0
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
        // The action may have opened another sheet, which must stay as it is.
        const change = (next: (open: Sheet) => Sheet | undefined): void =>
          setSheet((open) => (open?.content === content ? next(open) : open))
        const content = (
          <Confirmation
            key={++asked}
            question={question}
            onBusy={(busy) => change((open) => ({ ...open, busy }))}
            onDone={() => change(() => undefined)}
          />
        )
        show(question.title, content)
      },
    }
  }, [])
  // A sheet belongs to the screen that opened it, and the browser's Back can take that away.
  const navigation = useNavigation()
  useEffect(() => navigation.addListener('state', control.close), [navigation, control])
  return (
    <SheetContext value={control}>
      {/* A flattened view would be made anew when it is hidden, and the whole stack attached again. */}
      <View style={styles.fill} collapsable={false} aria-hidden={!!sheet && Platform.OS !== 'web'}>
        {children}
      </View>
      {sheet && (
        <SheetFrame label={sheet.title} onClose={() => sheet.busy || control.close()}>
          {sheet.content}
        </SheetFrame>
      )}
    </SheetContext>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })

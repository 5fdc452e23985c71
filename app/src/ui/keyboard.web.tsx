// A browser keeps the focused field in view by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardFrame } from 'react'
export { ScrollView as FieldScrollView } from 'react-native'

export const listScroller = undefined

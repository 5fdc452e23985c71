import { createElement } from 'react'
import { View } from 'react-native'
import { phone } from '../phone'

/** iOS shows the picker in the page; Android opens a dialog. */
export default function DateTimePicker(props) {
  return createElement(View, props)
}

export const DateTimePickerAndroid = { open: (options) => (phone.dateDialog = options) }

import { failIfBroken, phone } from '../phone'

export async function setStringAsync(text) {
  failIfBroken('clipboard', 'ERR_CLIPBOARD_UNAVAILABLE')
  phone.clipboard = text
  return true
}

/** React takes a field's text as typed only if it is set past React's own setter. */
function type(field: HTMLInputElement, text: string): void {
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!.call(field, text)
  field.dispatchEvent(new Event('input', { bubbles: true }))
}

function press(control: HTMLElement): void {
  if (control instanceof HTMLInputElement)
    control.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }))
  else control.click()
}

/**
 * Takes the page's first screen away in the frame in which the app draws its own, and repeats there
 * whatever was typed or pressed on it.
 */
export function handOver(first: HTMLElement, root: HTMLElement): void {
  const twinOf = <T extends HTMLElement>(control: T | null): T | null =>
    control && root.querySelector(`[aria-label="${control.getAttribute('aria-label')}"]`)

  new MutationObserver((_, observer) => {
    if (!root.querySelector('main, button')) return
    observer.disconnect()
    const field = first.querySelector('input')
    const [liveField, pressed] = [
      twinOf(field),
      twinOf(first.querySelector<HTMLElement>('[data-pressed]')),
    ]
    // Focus moves before the old field goes, or a phone would put its keyboard away.
    liveField?.focus()
    if (field?.value && liveField) type(liveField, field.value)
    first.remove()
    if (pressed) setTimeout(() => press(pressed))
  }).observe(root, { childList: true, subtree: true })
}

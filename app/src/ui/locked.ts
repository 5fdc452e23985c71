import { createContext } from 'react'

/** True inside a form that is being saved, where an edit would be lost. */
export const Locked = createContext(false)

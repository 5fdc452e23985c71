import { useEffect } from 'react'
import { phone } from '../phone'

export function useKeepAwake() {
  useEffect(() => {
    phone.awake = true
    return () => void (phone.awake = false)
  }, [])
}

import { phone } from '../phone'

export default {
  configure: ({ reachabilityShouldRun }) => (phone.pingsAllowed = reachabilityShouldRun()),
  addEventListener(listener) {
    phone.connectionListeners.add(listener)
    listener({ isConnected: phone.connected })
    return () => phone.connectionListeners.delete(listener)
  },
}

import { useEffect, useState, type ComponentType, type ReactNode } from 'react'

interface OnDemand<Part> {
  <N extends keyof Part>(name: N): Part[N]
  preload(): Promise<Part>
}

export interface StandInProps {
  failed: boolean
  /** While it is held, the stand-in stays although the component has arrived. */
  hold: (held: boolean) => void
}

/**
 * Components that a browser downloads when one of them is first shown. Not `React.lazy`, whose
 * fallback stays for 300 ms however soon they arrive.
 */
export function onDemand<Part, Props extends object = object>(
  load: () => Promise<Part>,
  StandIn: ComponentType<Props & StandInProps>,
): OnDemand<Part> {
  let loaded: Part | undefined
  const preload = async (): Promise<Part> => (loaded = await load())
  const component = <N extends keyof Part>(name: N): Part[N] =>
    function OnDemand(props: Props): ReactNode {
      const [part, setPart] = useState(loaded)
      const [failed, setFailed] = useState(false)
      const [held, setHeld] = useState(false)
      useEffect(() => {
        if (!part) preload().then(setPart, () => setFailed(true))
      }, [part])
      if (!part || held) return <StandIn {...props} failed={failed} hold={setHeld} />
      const Loaded = part[name] as ComponentType<Props>
      return <Loaded {...props} />
    } as Part[N]
  return Object.assign(component, { preload })
}

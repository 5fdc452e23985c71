import { plural, twoPlaces, type Bin } from '@classround/core'
import { Fragment, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg'
import { useInk } from '../theme/LookProvider'
import { faceOf } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { useRoomy } from '../ui/useRoomy'

const PAD = { left: 8, right: 8, top: 17, bottom: 18 }

export const binRange = ({ from, to }: Bin): string => `${twoPlaces(from)}–${twoPlaces(to)}`

interface HistogramProps {
  bins: Bin[]
  selected: Bin | undefined
  onSelect: (bin: Bin | undefined) => void
}

/** The buttons laid over the bars are also the chart's text equivalent. */
export function Histogram({ bins, selected, onSelect }: HistogramProps): ReactNode {
  const ink = useInk()
  const [width, setWidth] = useState(280)
  const height = useRoomy() ? 104 : 80
  const baseline = height - PAD.bottom
  const step = (width - PAD.left - PAD.right) / bins.length
  const tallest = Math.max(1, ...bins.map(({ count }) => count))
  const edges = [...bins.map(({ from }) => from), bins.at(-1)?.to ?? 0]
  const label = {
    fontSize: 12,
    ...faceOf('regular'),
    fill: ink.muted,
    textAnchor: 'middle',
  } as const
  const isSelected = (bin: Bin): boolean => bin.from === selected?.from
  return (
    <View
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          {bins.map((bin, index) => {
            const bar = ((baseline - PAD.top) * bin.count) / tallest
            const x = PAD.left + index * step
            return (
              bin.count > 0 && (
                <Fragment key={bin.from}>
                  <Rect
                    x={x + 2}
                    y={baseline - bar}
                    width={step - 4}
                    height={bar}
                    rx={3}
                    fill={ink.accent}
                    opacity={!selected || isSelected(bin) ? 1 : 0.35}
                  />
                  <SvgText {...label} fill={ink.text} x={x + step / 2} y={baseline - bar - 5}>
                    {bin.count}
                  </SvgText>
                </Fragment>
              )
            )
          })}
          <Line
            x1={PAD.left}
            x2={width - PAD.right}
            y1={baseline}
            y2={baseline}
            stroke={ink.outline}
          />
          {edges.map(
            (edge, index) =>
              (Number.isInteger(edge) || step > 56) && (
                <SvgText key={edge} {...label} x={PAD.left + index * step} y={baseline + 15}>
                  {edge}
                </SvgText>
              ),
          )}
        </Svg>
      </View>
      {bins.map((bin) => (
        <Touchable
          key={bin.from}
          aria-label={`${binRange(bin)}: ${plural(bin.count, 'student')}${isSelected(bin) ? ', shown in the table' : ''}`}
          disabled={bin.count === 0}
          onPress={() => onSelect(isSelected(bin) ? undefined : bin)}
          style={styles.bar}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', paddingLeft: PAD.left, paddingRight: PAD.right },
  bar: { flex: 1 },
})

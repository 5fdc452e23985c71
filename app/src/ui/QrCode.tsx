import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Path, Svg } from 'react-native-svg'
import { LOOKS, PAPER } from '../theme/looks'
import { CORNER } from '../theme/measures'
import { qrShape } from './qrShape'

interface QrCodeProps {
  text: string
  label: string
  size: number
}

/** Dark on white in every theme, which is what cameras read best. */
export const QrCode = memo(function QrCode({ text, label, size }: QrCodeProps): ReactNode {
  const { viewBox, path } = qrShape(text)
  return (
    <View role="img" accessible aria-label={label} style={styles.plate}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={PAPER.text} />
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  plate: { alignSelf: 'center', borderRadius: CORNER.input, backgroundColor: LOOKS.light.card },
})

import { useWindowDimensions } from 'react-native'
import { COLUMN } from '../theme/measures'

/** True on a tablet or a laptop. */
export const useRoomy = (): boolean => useWindowDimensions().width > COLUMN.narrow

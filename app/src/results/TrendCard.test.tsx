import { render, screen } from '@testing-library/react-native'
import { LookProvider } from '../theme/LookProvider'
import { Meter } from '../ui/Gauges'
import { TrendCard } from './TrendCard'

const period = (title, weightedTotal, scaleMin, scaleMax) => ({
  periodId: title,
  ...{ title, weightedTotal, scaleMin, scaleMax },
})

test('the lowest scores of two scales are level, and a withheld period has no bar', async () => {
  const history = [period('One', 1, 1, 5), period('Two', 0, 0, 10), period('Three', null, 1, 5)]
  render(<TrendCard history={history} />, { wrapper: LookProvider })
  await screen.findByText('Withheld')
  expect(screen.getAllByText('0.00%')).toHaveLength(2)
  expect(screen.UNSAFE_getAllByType(Meter).map(({ props }) => props.share)).toEqual([0, 0])
})

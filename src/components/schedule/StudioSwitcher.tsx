import type { ReactElement } from 'react'
import type { StudioResponse } from '../../api/generated'
import SegmentedControl from '../SegmentedControl'

type Props = { onChange: (studioId: string) => void; studioId: string; studios: StudioResponse[] }

export default function StudioSwitcher({ onChange, studioId, studios }: Props): ReactElement {
  const options = studios.map((studio) => ({ label: studio.name, value: studio.id }))
  return <SegmentedControl onChange={onChange} options={options} value={studioId} />
}

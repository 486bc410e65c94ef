import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Stepper from '../form/Stepper'
import Text from '../Text'
import OptionRow from './OptionRow'

type Props = { isKidsClass: boolean; max: number; onChange: (size: number) => void; value: number }

export default function PartySizeRow({ isKidsClass, max, onChange, value }: Props): ReactElement {
  const { t } = useTranslation('booking')
  const adultsCaption = value === 1 ? t('party.alone') : t('party.friends', { count: value - 1 })
  return (
    <OptionRow
      control={<Stepper label={t('party.size')} max={max} onChange={onChange} value={value} />}>
      <Text variant="title">{t('party.size')}</Text>
      <Text color="textSecondary" variant="caption">
        {isKidsClass ? t('party.children', { count: value }) : adultsCaption}
      </Text>
    </OptionRow>
  )
}

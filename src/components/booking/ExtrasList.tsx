import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ServiceRequest } from '../../api/generated'
import { formatMoney } from '../../global/money'
import type { OfferedService } from '../../hooks/useOfferedServices'
import Checkbox from '../form/Checkbox'
import Stepper from '../form/Stepper'
import SectionHeading from '../SectionHeading'
import OptionRow from './OptionRow'

type Props = {
  chosen: ServiceRequest[]
  offered: OfferedService[]
  onQuantityChange: (serviceId: string, qty: number) => void
  partySize: number
}

export default function ExtrasList(props: Props): ReactElement | null {
  const { chosen, offered, onQuantityChange, partySize } = props
  const { t } = useTranslation('booking')
  if (offered.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeading title={t('extras')} />
      {offered.map(({ name, serviceId, unitPrice }) => {
        const qty = chosen.find((service) => service.serviceId === serviceId)?.qty ?? 0
        const setQuantity = (value: number): void => onQuantityChange(serviceId, value)
        return (
          <OptionRow
            control={
              qty > 0 &&
              partySize > 1 && (
                <Stepper label={name} max={partySize} onChange={setQuantity} value={qty} />
              )
            }
            key={serviceId}>
            <Checkbox
              caption={t('unitPrice', { price: formatMoney(unitPrice) })}
              checked={qty > 0}
              label={name}
              onChange={(checked) => setQuantity(checked ? partySize : 0)}
            />
          </OptionRow>
        )
      })}
    </>
  )
}

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { spacing } from '../../global/theme'
import useKeepAwake from '../../hooks/useKeepAwake'
import Text from '../Text'

const MAX_SIZE = 256

/** Four modules of a ticket code's QR symbol, which is 25 modules wide. */
const QUIET_ZONE_RATIO = 4 / 25

type Props = { code: string }

export default function TicketCode({ code }: Props): ReactElement {
  const { t } = useTranslation('tickets')
  const { width } = useWindowDimensions()
  const size = Math.min(MAX_SIZE, width - 4 * spacing.gutter)
  useKeepAwake()
  return (
    <>
      <View accessible aria-label={t('qrCode')} role="img">
        <QRCode quietZone={size * QUIET_ZONE_RATIO} size={size} value={code} />
      </View>
      <Text align="center" color="textSecondary" variant="caption">
        {t('showAtDoor')}
      </Text>
    </>
  )
}

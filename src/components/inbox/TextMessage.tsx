import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Sender } from '../../api/generated'
import Text from '../Text'
import Bubble from './Bubble'

type Props = { caption: string; from: Sender; text: string }

export default function TextMessage({ caption, from, text }: Props): ReactElement {
  const { t } = useTranslation('inbox')
  const isOwn = from === 'client'
  return (
    <Bubble caption={caption} from={from}>
      <Text
        accessibilityHint={t(isOwn ? 'chat.fromYou' : 'chat.fromStudio')}
        color={isOwn ? 'onPrimary' : 'primary'}
        selectable>
        {text}
      </Text>
    </Bubble>
  )
}

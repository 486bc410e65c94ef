import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../../global/theme'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { messageDiscarded, type OutgoingMessage, selectSendQueue } from '../../redux/inbox'
import { queueMessages } from '../../redux/inbox/sending'
import Button from '../Button'
import Icon from '../Icon'
import Text from '../Text'
import TextMessage from './TextMessage'

type Props = { message: OutgoingMessage; time: string }

/** A text that is being sent, has failed, or was accepted and is not fetched yet. */
export default function OutgoingTextMessage({ message, time }: Props): ReactElement {
  const { errorCode, idempotencyKey, sentAt, text } = message
  const { t } = useTranslation('inbox')
  const dispatch = useAppDispatch()
  const isSending = useAppSelector((state) => selectSendQueue(state).includes(idempotencyKey))
  return (
    <>
      <TextMessage caption={isSending ? t('chat.sending') : time} from="client" text={text} />
      {!isSending && sentAt === undefined && (
        <View style={styles.failure}>
          <View style={styles.reason}>
            <Icon color="danger" icon={CircleAlert} size={sizes.iconSmall} />
            <Text color="danger" role="alert" style={styles.reasonText} variant="captionMedium">
              {t(errorCode === 'rate_limited' ? 'chat.rateLimited' : 'chat.notSent')}
            </Text>
          </View>
          <View style={styles.actions}>
            <Button
              label={t('chat.discard')}
              onPress={() => dispatch(messageDiscarded(idempotencyKey))}
              small
              style={styles.action}
              variant="text"
            />
            <Button
              label={t('chat.resend')}
              onPress={() => dispatch(queueMessages([idempotencyKey]))}
              small
              style={styles.action}
              variant="text"
            />
          </View>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing.sm,
  },
  failure: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  reason: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  reasonText: { flexShrink: 1 },
})

import Clock from 'lucide-react-native/icons/clock'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Phone from 'lucide-react-native/icons/phone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getErrorMessage } from '../../api/errors'
import {
  type StudioResponse,
  useGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionRequestMutation,
} from '../../api/generated'
import { formatStudioName } from '../../global/sessions'
import { colors, radius, spacing } from '../../global/theme'
import { showToast } from '../../global/toast'
import useCall from '../../hooks/useCall'
import ActionRow from '../ActionRow'
import Banner from '../Banner'
import Button from '../Button'
import ConfirmationActions from '../ConfirmationActions'
import HeaderAction from '../HeaderAction'
import Icon from '../Icon'
import Sheet from '../Sheet'
import Text from '../Text'

type Props = { studios: StudioResponse[] }

/** The header's menu button, and its sheet. iOS cannot swap two modals, so one holds both steps. */
export default function InboxMenu({ studios }: Props): ReactElement {
  const { t } = useTranslation('inbox')
  const call = useCall()
  const [isOpen, setIsOpen] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const [error, setError] = useState<unknown>()
  const { data: status } = useGetDeletionStatusQuery(undefined, { skip: !isOpen })
  const [requestDeletion, { isLoading: isRequesting }] = useRequestDeletionMutation()
  const [withdrawRequest, { isLoading: isWithdrawing }] = useWithdrawDeletionRequestMutation()

  function showStep(step: 'confirmation' | 'menu'): void {
    setError(undefined)
    setIsConfirming(step === 'confirmation')
    setIsOpen(true)
  }

  async function closeAfter(request: Promise<{ error?: unknown }>, toast: string): Promise<void> {
    const result = await request
    setError(result.error)
    if (!result.error) {
      setIsOpen(false)
      showToast('success', toast)
    }
  }

  const errorMessage = error ? getErrorMessage(error) : undefined

  const confirmation = (
    <>
      <Text>{t('deletion.effects')}</Text>
      <Text>{t('deletion.warning')}</Text>
    </>
  )

  const confirmationActions = (
    <ConfirmationActions
      busy={isRequesting}
      cancelLabel={t('deletion.keep')}
      confirmLabel={t('deletion.confirm')}
      error={errorMessage}
      onClose={() => setIsOpen(false)}
      onConfirm={() => void closeAfter(requestDeletion(), t('deletion.requested'))}
    />
  )

  const menu = (
    <>
      {studios.map((studio) => (
        <ActionRow
          icon={Phone}
          key={studio.id}
          label={t('menu.call', { studio: formatStudioName(studio) })}
          onPress={() => {
            setIsOpen(false)
            call(studio.phone)
          }}
        />
      ))}
      <View style={styles.statement}>
        <Icon icon={ShieldCheck} size={22} />
        <View style={styles.statementText}>
          <Text variant="titleSmall">{t('menu.privacyTitle')}</Text>
          <Text color="textSecondary" variant="small">
            {t('menu.privacy')}
          </Text>
        </View>
      </View>
      {status?.requestedAt ? (
        <>
          <Banner icon={Clock} inset message={t('deletion.pending')} />
          {errorMessage !== undefined && <Banner inset message={errorMessage} tone="danger" />}
          <Button
            busy={isWithdrawing}
            label={t('deletion.withdraw')}
            onPress={() => void closeAfter(withdrawRequest(), t('deletion.withdrawn'))}
            variant="outline"
          />
        </>
      ) : (
        <ActionRow
          color="danger"
          icon={Trash}
          label={t('menu.delete')}
          onPress={() => showStep('confirmation')}
        />
      )}
    </>
  )

  return (
    <>
      <HeaderAction icon={Ellipsis} label={t('menu.open')} onPress={() => showStep('menu')} />
      <Sheet
        footer={isConfirming && confirmationActions}
        onClose={() => setIsOpen(false)}
        title={t(isConfirming ? 'deletion.title' : 'menu.title')}
        visible={isOpen}>
        {isConfirming ? confirmation : menu}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  statement: {
    backgroundColor: colors.background,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  statementText: { flex: 1, gap: spacing.xs },
})

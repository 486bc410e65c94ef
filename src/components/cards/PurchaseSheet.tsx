import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '../../global/money'
import { colors, radius, spacing } from '../../global/theme'
import usePurchaseForm, { type PurchaseDraft } from '../../hooks/cards/usePurchaseForm'
import useIsOnline from '../../hooks/useIsOnline'
import Banner from '../Banner'
import Checkbox from '../form/Checkbox'
import ContactFields from '../form/ContactFields'
import FormActions from '../form/FormActions'
import OfflineBanner from '../OfflineBanner'
import Sheet from '../Sheet'
import Tag from '../Tag'
import Text from '../Text'
import PackageTerms from './PackageTerms'

type Props = {
  draft: PurchaseDraft
  onClose: () => void
  onSubmitted: () => void
  visible: boolean
}

export default function PurchaseSheet(props: Props): ReactElement {
  const { draft, onClose, onSubmitted, visible } = props
  const { paidRequest, product } = draft
  const { t } = useTranslation('cards')
  const isOnline = useIsOnline()
  const { choice, choices, clearError, error, form, setChoice, submit } = usePurchaseForm(
    draft,
    onSubmitted,
  )
  const { isSubmitting } = form.formState
  const paymentLabel =
    choice === 'store'
      ? t('purchase.pay', { price: formatMoney(product.price) })
      : t('purchase.order')

  function handleClose(): void {
    if (!isSubmitting) {
      clearError()
      onClose()
    }
  }

  const footer = (
    <>
      <OfflineBanner inset message={t('offline.packages')} />
      {error !== undefined && <Banner inset message={error} tone="danger" />}
      <FormActions
        busy={isSubmitting}
        disabled={!isOnline}
        label={paidRequest ? t('purchase.resend') : paymentLabel}
        onCancel={handleClose}
        onPress={submit}
      />
    </>
  )

  return (
    <Sheet footer={footer} onClose={handleClose} title={product.name} visible={visible}>
      <View style={styles.summary}>
        <PackageTerms product={product} />
      </View>
      {paidRequest ? (
        <Tag label={t('purchase.alreadyPaid')} tone="success" />
      ) : (
        <View aria-label={t('purchase.method')} role="radiogroup" style={styles.choices}>
          {choices.map((value) => (
            <Checkbox
              caption={t(`purchase.methods.${value}.caption`)}
              checked={value === choice}
              key={value}
              label={t(`purchase.methods.${value}.label`)}
              onChange={() => setChoice(value)}
              role="radio"
            />
          ))}
        </View>
      )}
      <FormProvider {...form}>
        <ContactFields readOnly={isSubmitting} />
      </FormProvider>
      <Text color="textSecondary" variant="caption">
        {t('purchase.contactHint')}
      </Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, marginBottom: spacing.sm },
  summary: {
    backgroundColor: colors.background,
    borderRadius: radius.card,
    marginBottom: spacing.xs,
    padding: spacing.md,
  },
})

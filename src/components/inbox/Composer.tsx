import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { MAX_MESSAGE_LENGTH } from '../../global/chat'
import { colors, fonts, sizes, spacing, typography } from '../../global/theme'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { draftSaved, MAX_OUTBOX_LENGTH, selectDraft, selectOutbox } from '../../redux/inbox'
import { sendText } from '../../redux/inbox/sending'
import FieldError from '../form/FieldError'
import IconButton from '../IconButton'

type Props = { studioId: string }

export default function Composer({ studioId }: Props): ReactElement {
  const { t } = useTranslation('inbox')
  const dispatch = useAppDispatch()
  const draft = useAppSelector((state) => selectDraft(state, studioId))
  const isOutboxFull = useAppSelector((state) => selectOutbox(state).length >= MAX_OUTBOX_LENGTH)
  const text = draft.trim()
  // The server counts code points.
  const excessLength = Array.from(text).length - MAX_MESSAGE_LENGTH

  function saveDraft(newText: string): void {
    dispatch(draftSaved({ studioId, text: newText }))
  }

  function handleSend(): void {
    saveDraft('')
    dispatch(sendText(studioId, text))
  }

  return (
    <View>
      <View style={styles.row}>
        <TextInput
          aria-label={t('composer.label')}
          multiline
          onChangeText={saveDraft}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
          value={draft}
        />
        <IconButton
          background="primary"
          color="onPrimary"
          disabled={text === '' || excessLength > 0 || isOutboxFull}
          icon={ArrowUp}
          label={t('composer.send')}
          onPress={handleSend}
        />
      </View>
      {excessLength > 0 && <FieldError message={t('composer.tooLong', { count: excessLength })} />}
      {isOutboxFull && <FieldError message={t('composer.outboxFull')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  input: {
    backgroundColor: colors.fill,
    borderRadius: sizes.touchTarget / 2,
    color: colors.primary,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    maxHeight: 120,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
})

import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, spacing } from '../global/theme'
import Text from './Text'

type Props = {
  children: ReactNode
  /** Called by a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void
  title: string
  visible: boolean
}

/** A bottom sheet. It covers toasts, so it shows its errors in a `Banner`. */
export default function Sheet({ children, onClose, title, visible }: Props): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Modal
      animationType="fade"
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={visible}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}>
        <Pressable
          aria-label={t('actions.close')}
          onPress={onClose}
          role="button"
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xxl }]}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            keyboardShouldPersistTaps="handled">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
  dismissArea: { flexGrow: 1 },
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    overflow: 'hidden',
  },
})

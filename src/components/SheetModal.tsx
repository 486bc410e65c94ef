import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, spacing } from '../global/theme'

type Props = {
  /** A `SheetContent`. */
  children: ReactNode
  /** Called by a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void
  title: string
  visible: boolean
}

/** The modal of a bottom sheet. One holds all of a sheet's steps: iOS cannot swap two modals. */
export default function SheetModal({ children, onClose, title, visible }: Props): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // A modal would also cover the screen that a tapped push opens.
  const isFocused = useIsFocused()
  return (
    <Modal
      animationType="fade"
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={visible && isFocused}>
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
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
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

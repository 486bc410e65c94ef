import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, radius, spacing } from '../../global/theme'

export default function ChatSkeleton(): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible aria-label={t('loading')} role="progressbar" style={styles.list}>
      <View style={[styles.bubble, styles.own]} />
      <View style={[styles.bubble, styles.reply]} />
      <View style={[styles.bubble, styles.own]} />
      <View style={[styles.bubble, styles.reply]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: { backgroundColor: colors.border, borderRadius: radius.ticket },
  list: {
    flex: 1,
    gap: spacing.md,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.lg,
  },
  own: { alignSelf: 'flex-end', height: 60, width: '56%' },
  reply: { height: 84, width: '74%' },
})

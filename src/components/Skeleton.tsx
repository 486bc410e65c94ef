import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, listRow, radius, sizes, spacing } from '../global/theme'

type Props = { hasAvatar?: boolean; rowCount?: number }

/** Placeholder rows for a list that is loading. */
export default function Skeleton({ hasAvatar = false, rowCount = 5 }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible aria-label={t('loading')} role="progressbar" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatar && <View style={[styles.block, styles.avatar]} />}
          <View style={styles.lines}>
            <View style={[styles.block, styles.firstLine]} />
            <View style={[styles.block, styles.secondLine]} />
            <View style={[styles.block, styles.thirdLine]} />
          </View>
          <View style={[styles.block, styles.tag]} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.round, height: sizes.avatar, width: sizes.avatar },
  block: { backgroundColor: colors.fill, borderRadius: radius.control },
  firstLine: { height: 12, width: '42%' },
  lines: { flex: 1, gap: spacing.sm },
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { ...listRow, backgroundColor: colors.surface },
  secondLine: { height: 16, width: '75%' },
  tag: { height: 22, width: 64 },
  thirdLine: { height: 12, width: '60%' },
})

import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../global/theme'
import IconButton from './IconButton'
import Logo from './Logo'
import Text from './Text'

type Props = {
  /** `HeaderAction` elements, at the end of the title row. */
  actions?: ReactNode
  /** Content under the title row, such as a `SegmentedControl`. */
  children?: ReactNode
  leading?: 'back' | 'logo'
  title?: string
}

export default function Header(props: Props): ReactElement {
  const { actions, children, leading = 'back', title } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        {leading === 'logo' ? (
          <Logo />
        ) : (
          <IconButton
            color="onPrimary"
            icon={ChevronLeft}
            label={t('actions.back')}
            onPress={navigation.goBack}
            size={24}
            style={styles.back}
          />
        )}
        <View style={styles.title}>
          {title !== undefined && (
            <Text
              color="onPrimary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={2}
              role="heading"
              variant="header">
              {title}
            </Text>
          )}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.md },
  back: { marginHorizontal: -10 },
  content: { paddingBottom: spacing.lg },
  header: { backgroundColor: colors.primary, paddingHorizontal: spacing.gutter },
  title: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.xs },
  titleRow: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.titleRow },
})

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, COMPACT_FONT_SCALE, fonts, radius, sizes, spacing } from '../global/theme'
import Text from './Text'
import Touchable from './Touchable'

/** Draws each tab from its `title`, `tabBarIcon` and `tabBarBadge` options. */
export default function TabBar(props: BottomTabBarProps): ReactElement {
  const { descriptors, insets, navigation, state } = props
  const { t } = useTranslation()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { tabBarBadge: badge, tabBarIcon, title } = descriptors[route.key]?.options ?? {}
        const focused = index === state.index
        const color = focused ? 'primary' : 'textSecondary'
        return (
          <Touchable
            aria-label={badge ? t('tabs.withBadge', { badge, label: title }) : title}
            aria-selected={focused}
            key={route.key}
            onPress={() => {
              navigation.emit({ canPreventDefault: true, target: route.key, type: 'tabPress' })
              navigation.navigate(route.name)
            }}
            role="tab"
            style={styles.tab}>
            <View>
              {tabBarIcon?.({ color: colors[color], focused, size: sizes.icon })}
              {badge ? (
                <View style={styles.badge}>
                  <Text allowFontScaling={false} color="onPrimary" variant="tag">
                    {Number(badge) > 9 ? '9+' : badge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              style={[styles.label, focused && styles.focusedLabel]}
              variant="micro">
              {title}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.round,
    left: 14,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    position: 'absolute',
    top: -spacing.xs,
  },
  bar: { backgroundColor: colors.fill, flexDirection: 'row' },
  focusedLabel: { fontFamily: fonts.bold },
  label: { letterSpacing: 0.5, textTransform: 'uppercase' },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: spacing.sm },
})

import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RESULT_STYLES } from '../../global/scanResults'
import { colors, COMPACT_FONT_SCALE, radius, spacing } from '../../global/theme'
import type { Verdict } from '../../hooks/trainer/useCheckIn'
import useIsLargeText from '../../hooks/useIsLargeText'
import useIsShort from '../../hooks/useIsShort'
import Icon from '../Icon'
import Text from '../Text'

const IDLE_STYLE = { background: 'primary', foreground: 'onPrimary', icon: ScanQrCode } as const

type Props = { isWaiting: boolean; verdict: Verdict | undefined }

/** The latest verdict, or a prompt for the next ticket. */
export default function VerdictPanel({ isWaiting, verdict }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const { bottom } = useSafeAreaInsets()
  const isLargeText = useIsLargeText()
  const isShort = useIsShort()
  const iconSize = isShort ? 40 : 56
  const { background, foreground, icon } = verdict ? RESULT_STYLES[verdict.result] : IDLE_STYLE
  const textProps = {
    align: 'center',
    color: foreground,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors[background], paddingBottom: bottom + spacing.xl },
      ]}
      testID="verdict-panel">
      {isWaiting ? (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          size="large"
          style={{ height: iconSize }}
        />
      ) : (
        <Icon color={foreground} icon={icon} size={iconSize} />
      )}
      {verdict && (
        <Text
          {...textProps}
          numberOfLines={3}
          style={!isLargeText && styles.title}
          variant="heading">
          {verdict.title}
        </Text>
      )}
      <Text {...textProps} variant={isShort ? 'small' : 'body'}>
        {verdict?.detail ?? t(isWaiting ? 'scanner.checking' : 'scanner.prompt')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 208,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  // Legible at arm's length.
  title: { fontSize: 24, lineHeight: 30 },
})

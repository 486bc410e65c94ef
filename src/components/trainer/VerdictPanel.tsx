import ScanQrCode from 'lucide-react-native/icons/scan-qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RESULT_STYLES } from '../../global/scanResults'
import { colors, COMPACT_FONT_SCALE, radius, spacing } from '../../global/theme'
import type { Verdict } from '../../hooks/trainer/useCheckIn'
import Icon from '../Icon'
import Text from '../Text'

const ICON_SIZE = 56
const IDLE_STYLE = { background: 'primary', foreground: 'onPrimary', icon: ScanQrCode } as const

type Props = { isWaiting: boolean; verdict: Verdict | undefined }

/** The latest verdict, or a prompt for the next ticket. */
export default function VerdictPanel({ isWaiting, verdict }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const { bottom } = useSafeAreaInsets()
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
          style={styles.spinner}
        />
      ) : (
        <Icon color={foreground} icon={icon} size={ICON_SIZE} />
      )}
      {verdict && (
        <Text {...textProps} numberOfLines={3} style={styles.title} variant="heading">
          {verdict.title}
        </Text>
      )}
      <Text {...textProps}>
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
  spinner: { height: ICON_SIZE },
  title: { fontSize: 24, lineHeight: 30 },
})

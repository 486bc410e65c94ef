import { useNavigation } from '@react-navigation/native'
import Flashlight from 'lucide-react-native/icons/flashlight'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formatTime } from '../../global/dates'
import type { LocalClass } from '../../global/roster'
import { describeCount } from '../../global/rosterText'
import { joinParts } from '../../global/text'
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../../global/theme'
import IconButton from '../IconButton'
import Text from '../Text'

type Props = {
  rosterClass: LocalClass
  /** Absent when the camera has no torch. */
  torch?: { isOn: boolean; onToggle: () => void }
}

export default function ScannerBar({ rosterClass, torch }: Props): ReactElement {
  const { t } = useTranslation(['trainer', 'common'])
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  const { startsAt, studio, title } = rosterClass
  const textProps = {
    align: 'center',
    color: 'onPrimary',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const
  return (
    <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
      <IconButton
        color="onPrimary"
        icon={X}
        label={t('common:actions.close')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        <Text {...textProps} numberOfLines={2} role="heading" variant="title">
          {joinParts(title, formatTime(startsAt, studio.timezone))}
        </Text>
        <Text {...textProps} variant="caption">
          {describeCount(rosterClass)}
        </Text>
      </View>
      <View style={styles.torch}>
        {torch && (
          <IconButton
            background={torch.isOn ? 'surface' : 'transparent'}
            color={torch.isOn ? 'primary' : 'onPrimary'}
            icon={Flashlight}
            label={t(torch.isOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={torch.onToggle}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  torch: { width: sizes.touchTarget },
})

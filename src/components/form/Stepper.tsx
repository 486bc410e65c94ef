import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, COMPACT_FONT_SCALE, radius } from '../../global/theme'
import IconButton from '../IconButton'
import Text from '../Text'

type Props = {
  /** Names the value for screen readers. */
  label: string
  max: number
  onChange: (value: number) => void
  value: number
}

export default function Stepper({ label, max, onChange, value }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <View aria-label={label} role="group" style={styles.stepper}>
      <IconButton
        disabled={value <= 1}
        icon={Minus}
        label={t('stepper.decrease', { label })}
        onPress={() => onChange(value - 1)}
        size={18}
      />
      <Text
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
        variant="title">
        {value}
      </Text>
      <IconButton
        disabled={value >= max}
        icon={Plus}
        label={t('stepper.increase', { label })}
        onPress={() => onChange(value + 1)}
        size={18}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
  },
  value: { minWidth: 24 },
})

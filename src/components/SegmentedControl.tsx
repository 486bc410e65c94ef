import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, COMPACT_FONT_SCALE, radius, sizes, spacing } from '../global/theme'
import Text from './Text'
import Touchable from './Touchable'

type Props<Value> = {
  onChange: (value: Value) => void
  options: { label: string; value: Value }[]
  value: Value
}

/** Switches between the views of a screen. It sits in the `Header`. */
export default function SegmentedControl<Value extends string>(props: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.control}>
      {props.options.map(({ label, value }) => {
        const isSelected = value === props.value
        return (
          <Touchable
            aria-selected={isSelected}
            key={value}
            onPress={() => props.onChange(value)}
            role="tab"
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              align="center"
              color={isSelected ? 'primary' : 'onPrimary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={2}
              style={styles.label}
              variant="label">
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: {
    borderColor: colors.onPrimaryBorder,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  label: { fontSize: 12 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.surface },
})

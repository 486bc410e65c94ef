import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '../../global/money'
import { COMPACT_FONT_SCALE, spacing } from '../../global/theme'
import Button from '../Button'
import Text from '../Text'

type Props = ComponentProps<typeof Button> & { amount: number; caption: string }

/** An amount beside the screen's main button, which wraps under it when text is large. */
export default function TotalFooter({ amount, caption, ...buttonProps }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <View accessible aria-live="polite" style={styles.total}>
        <Text color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption">
          {caption}
        </Text>
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="heading">
          {formatMoney(amount)}
        </Text>
      </View>
      <Button {...buttonProps} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 120 },
  footer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: { flexGrow: 1, maxWidth: '100%', minWidth: 120 },
})

import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, separator, spacing } from '../../global/theme'
import useCall from '../../hooks/useCall'
import IconButton from '../IconButton'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = {
  /** The lines under the name. */
  children: ReactNode
  name: string
  onPress?: () => void
  phone: string | null
}

/** A person on a class roster, with a button that calls them. */
export default function ClientRow({ children, name, onPress, phone }: Props): ReactElement {
  const { t } = useTranslation('trainer')
  const call = useCall()
  const Body = onPress ? Touchable : View
  return (
    <View style={styles.row}>
      <Body {...(onPress && { onPress })} style={styles.body}>
        <Text variant="title">{name}</Text>
        {children}
      </Body>
      {phone !== null && (
        <IconButton
          background="fill"
          icon={Phone}
          label={t('roster.call', { name })}
          onPress={() => call(phone)}
          size={20}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2, paddingLeft: spacing.gutter, paddingVertical: spacing.lg },
  row: {
    ...separator,
    alignItems: 'center',
    backgroundColor: colors.surface,
    flexDirection: 'row',
    gap: spacing.md,
    paddingRight: spacing.gutter,
  },
})

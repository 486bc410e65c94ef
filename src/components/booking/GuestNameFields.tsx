import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type ReactElement, useState } from 'react'
import { useFormContext, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../../global/theme'
import type { BookingForm } from '../../global/validation'
import FormField from '../form/FormField'
import Icon from '../Icon'
import Text from '../Text'
import Touchable from '../Touchable'

type Props = { isKidsClass: boolean; readOnly?: boolean }

/** One optional field for each of the form's `guestNames`. */
export default function GuestNameFields({ isKidsClass, readOnly }: Props): ReactElement {
  const { t } = useTranslation('booking')
  const guestNames = useFormContext<BookingForm>().getValues('guestNames')
  const { errors } = useFormState<BookingForm>()
  const [isOpened, setIsOpened] = useState(isKidsClass || guestNames.some(Boolean))
  const isExpanded = isOpened || errors.guestNames !== undefined
  const keyPrefix = isKidsClass ? 'children' : 'guests'
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
        style={styles.toggle}>
        <Text style={styles.title} variant="smallMedium">
          {t(`${keyPrefix}.title`)}{' '}
          <Text color="textSecondary" variant="caption">
            {t('optional')}
          </Text>
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
      </Touchable>
      {isExpanded && (
        <View style={styles.fields}>
          <Text color="textSecondary" variant="caption">
            {t(`${keyPrefix}.hint`)}
          </Text>
          {guestNames.map((_name, index) => (
            <FormField
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              key={index}
              label={[t(`${keyPrefix}.field`), guestNames.length > 1 ? index + 1 : '']
                .join(' ')
                .trim()}
              name={`guestNames.${index}`}
              readOnly={readOnly}
            />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingBottom: spacing.md },
  title: { flex: 1 },
  toggle: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
})

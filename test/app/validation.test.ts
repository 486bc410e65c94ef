import { formatWithMask } from 'react-native-mask-input'
import cases from '../../cases/contact.json'
import { buildPhoneMask, parsePhone } from '../../src/global/phone'
import { contactSchema, guestsSchema } from '../../src/global/validation'

function parseField(name, input) {
  return contactSchema.shape[name].safeParse(input).data ?? null
}

function applyMask(text) {
  return formatWithMask({ mask: buildPhoneMask, text }).masked
}

function typeWithMask(text) {
  return Array.from(text).reduce((value, character) => applyMask(value + character), '')
}

describe("the server's cases", () => {
  test.each(cases.phones)('the phone $input gives $expected', ({ expected, input }) => {
    expect(parseField('phone', input)).toBe(expected)
  })

  test.each(cases.names)('the name $input gives $expected', ({ expected, input }) => {
    expect(parseField('name', input)).toBe(expected)
  })

  test.each(cases.emails)('the email $input gives $expected', ({ expected, input }) => {
    expect(parseField('email', input)).toBe(expected)
  })

  test.each(cases.guestNames)('the guest name $input gives $expected', ({ expected, input }) => {
    const { data } = guestsSchema.safeParse({ guestNames: [input] })

    expect(data?.guestNames[0] ?? null).toBe(expected)
  })
})

describe('the phone mask', () => {
  test.each(cases.phones)('keeps the meaning of $input when pasted', ({ expected, input }) => {
    expect(parsePhone(applyMask(input)) ?? null).toBe(expected)
  })

  test.each(cases.phones)('keeps the meaning of $input when typed', ({ expected, input }) => {
    expect(parsePhone(typeWithMask(input)) ?? null).toBe(expected)
  })

  test('groups the digits', () => {
    expect(typeWithMask('081234567890')).toBe('0812-3456-7890')
  })

  test.each(['0812-3456-7890', '0217190455', '+61412345678'])(
    'lets backspace shorten every prefix of %s',
    (phone) => {
      const values = Array.from(phone, (_digit, index) => typeWithMask(phone.slice(0, index + 1)))

      const stuckValues = values.filter((value) => applyMask(value.slice(0, -1)) === value)

      expect(stuckValues).toEqual([])
    },
  )
})

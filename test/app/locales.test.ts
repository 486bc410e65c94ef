import en from '../../src/locales/en'
import id from '../../src/locales/id'

/** Flattens nested translations to `[key path, text]` pairs. */
function listEntries(value, path = '') {
  if (typeof value === 'string') {
    return [[path, value]]
  }
  return Object.entries(value).flatMap(([key, child]) => listEntries(child, `${path}/${key}`))
}

function listKeys(translations) {
  return listEntries(translations)
    .map(([key]) => key)
    .sort()
}

/** A plural form may leave out its count, as "One spot" does. */
function mapPlaceholders(translations) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [
      key,
      new Set(text.match(/{{(?!count}})\w+}}/g)),
    ]),
  )
}

describe.each(Object.keys(en))('the %s namespace', (namespace) => {
  // Hermes has no plural rules, so i18next also looks up the `_one` keys in Indonesian.
  test('has the same keys in English and Indonesian', () => {
    expect(listKeys(id[namespace])).toEqual(listKeys(en[namespace]))
  })

  test('has the same placeholders in English and Indonesian', () => {
    expect(mapPlaceholders(id[namespace])).toEqual(mapPlaceholders(en[namespace]))
  })

  test('has no empty text', () => {
    const entries = listEntries([en[namespace], id[namespace]])

    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([])
  })
})

import { getFirstName } from '../../src/global/sessions'

test.each([
  ['Ana Putri', 'Ana'],
  ['Ni Luh Ayu', 'Ni Luh'],
  ['I Made Wirawan', 'I Made'],
  ['Nina Sari', 'Nina'],
  ['Sukarno', 'Sukarno'],
])('the first name of "%s" is "%s"', (name, expected) => {
  expect(getFirstName(name)).toBe(expected)
})

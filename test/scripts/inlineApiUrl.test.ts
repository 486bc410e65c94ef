import { env } from 'node:process'

import { transformSync } from '@babel/core'

import inlineApiUrl from '../../scripts/inlineApiUrl'

jest.mock('node:process', () => ({ env: {} }))

function compileSource(apiUrl, source = 'start(process.env.LENTUR_API_URL)') {
  env.LENTUR_API_URL = apiUrl
  return transformSync(source, { configFile: false, plugins: [inlineApiUrl] }).code
}

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://api.example.com/', 'https://api.example.com'],
  [' HTTPS://example.com/api/ ', 'https://example.com/api'],
])('"%s" is inlined as %s', (apiUrl, expected) => {
  expect(compileSource(apiUrl)).toBe(`start("${expected}");`)
})

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  '"%s" fails the build with the name of the setting',
  (apiUrl) => {
    expect(() => compileSource(apiUrl)).toThrow('LENTUR_API_URL must be')
  },
)

test('a module that does not use the address compiles without it', () => {
  expect(compileSource(undefined, 'start()')).toBe('start();')
})

import { findBundleProblems } from '../../scripts/findBundleProblems'

test('a small bundle of app and library modules has no problem', () => {
  const modulePaths = ['index.js', 'src/native/device.ts', 'node_modules/library/dev/index.js']

  expect(findBundleProblems({ byteCount: 4_000_000, modulePaths })).toEqual([])
})

test.each(['dev/fakes/FakeBilling.ts', 'test/support/render.tsx'])(
  'the module %s is a problem',
  (modulePath) => {
    expect(findBundleProblems({ byteCount: 1, modulePaths: [modulePath] })).toEqual([
      `the release bundle contains ${modulePath}`,
    ])
  },
)

test('more than 5 MB of bytecode is a problem', () => {
  expect(findBundleProblems({ byteCount: 5_000_001, modulePaths: [] })).toEqual([
    'the bytecode exceeds the limit of 5.00 MB',
  ])
})

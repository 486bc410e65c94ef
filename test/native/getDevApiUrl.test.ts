import { TurboModuleRegistry } from 'react-native'

import { getDevApiUrl } from '../../dev/debug/getDevApiUrl'

function setBundleUrl(scriptURL) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce({ getConstants: () => ({ scriptURL }) })
}

test.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'a bundle from Metro on %s uses port 8000 of that host',
  (host) => {
    setBundleUrl(`http://${host}:8081/dev/index.bundle?platform=android`)

    expect(getDevApiUrl()).toBe(`http://${host}:8000`)
  },
)

test('an embedded debug bundle gives an error that names the dev command', () => {
  setBundleUrl('file:///Lentur.app/main.jsbundle')

  expect(getDevApiUrl).toThrow('npm run dev')
})

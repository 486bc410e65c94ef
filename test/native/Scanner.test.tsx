import { act, render } from '@testing-library/react-native'
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera'

import Scanner from '../../src/native/camera/Scanner'

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: (object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}))

function renderScanner({ isActive = true, device = { hasTorch: true } } = {}) {
  const onCode = jest.fn()
  useCameraDevice.mockReturnValue(device)
  render(<Scanner isActive={isActive} torch onCode={onCode} />)
  return onCode
}

const getCameraProps = () => Camera.mock.lastCall[0]
const scanObjects = (objects) => useObjectOutput.mock.lastCall[0].onObjectsScanned(objects)

test('each decoded code of a frame is reported', () => {
  const onCode = renderScanner()

  scanObjects([{ value: 'first' }, { value: undefined }, { value: 'second' }])

  expect(onCode.mock.calls).toEqual([['first'], ['second']])
})

test('a frame that arrives after deactivation is ignored', () => {
  const onCode = renderScanner({ isActive: false })

  scanObjects([{ value: 'late' }])

  expect(onCode).not.toHaveBeenCalled()
})

test('the torch is set only once the camera has started', () => {
  renderScanner()
  expect(getCameraProps().torchMode).toBeUndefined()

  act(() => getCameraProps().onStarted())

  expect(getCameraProps().torchMode).toBe('on')
})

test('a camera without a torch gets no torch mode', () => {
  renderScanner({ device: { hasTorch: false } })

  act(() => getCameraProps().onStarted())

  expect(getCameraProps().torchMode).toBeUndefined()
})

test('a phone without a camera mounts no camera view', () => {
  renderScanner({ device: null })

  expect(Camera).not.toHaveBeenCalled()
})

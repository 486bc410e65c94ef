import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { navigationRef } from '../../src/global/navigation'
import { openDetails } from '../support/booking'
import { pressControl, renderApp, waitForIdle } from '../support/render'

const addBackListener = jest.spyOn(BackHandler, 'addEventListener')

/** Resolves to false if the app leaves the press to the system, which closes the app. */
async function pressBackButton() {
  const [, listener] = addBackListener.mock.lastCall
  let isHandled
  act(() => {
    isHandled = listener()
  })
  await waitForIdle()
  return isHandled
}

test('the back button returns from Details to the class', async () => {
  await openDetails()

  await pressBackButton()

  expect(navigationRef.getCurrentRoute().name).toBe('ClassDetail')
})

test('the back button on the schedule is left to the system', async () => {
  await renderApp()

  expect(await pressBackButton()).toBe(false)
})

test('the back button closes a sheet', async () => {
  await renderApp()
  await pressControl('Language')

  fireEvent(screen.getByText('Bahasa Indonesia'), 'requestClose')
  await waitForIdle()

  expect(screen.queryByText('Bahasa Indonesia')).toBeNull()
})

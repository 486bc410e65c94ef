import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { createFakeServices } from '../../dev/fakes'
import App from '../../src/App'
import AppProviders from '../../src/components/AppProviders'
import { navigationRef } from '../../src/global/navigation'
import { createAppStore } from '../../src/redux/store'
import { advanceTime, discardTimers } from './clock'
import { API_URL } from './server'

/** Long enough for redux-persist's writes, RTK's batched updates and a screen transition. */
const SETTLE_MS = 1000

/** Lets pending requests, storage writes and animations finish. */
export async function waitForIdle() {
  await advanceTime(SETTLE_MS)
}

/** Creates a rehydrated store and dispatches `actions` to it. */
export async function createTestStore({ actions = [], services = createFakeServices() } = {}) {
  const appStore = createAppStore(services, API_URL)
  await jest.advanceTimersByTimeAsync(0)
  actions.forEach((action) => appStore.store.dispatch(action))
  await appStore.persistor.flush()
  return { ...appStore, services }
}

/** Launches the real app. `actions` build the state that an earlier launch stored. */
export async function renderApp({ actions = [], services = createFakeServices() } = {}) {
  if (actions.length > 0) {
    await createTestStore({ actions, services })
  }
  render(<App apiUrl={API_URL} services={services} />)
  await advanceTime()
  await waitForIdle()
  return { services }
}

/** Closes the app and launches it again on the same storage and keychain. */
export async function restartApp(services) {
  await waitForIdle()
  screen.unmount()
  discardTimers()
  await renderApp({ services })
}

/** Renders one screen or component with the app's providers, without the app's sync hooks. */
export async function renderScreen(Component, { params, ...options } = {}) {
  const testStore = await createTestStore(options)
  const Stack = createStackNavigator()
  render(
    <AppProviders {...testStore}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen component={Component} initialParams={params} name="Subject" />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  )
  await waitForIdle()
  return testStore
}

export async function navigateTo(name, params?) {
  act(() => navigationRef.navigate(name, params))
  await waitForIdle()
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
  await waitForIdle()
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

/** Changes the phone's connectivity. Requests still reach the mocked server. */
export async function setOnline(services, isOnline) {
  act(() => services.connectivity.setOnline(isOnline))
  await waitForIdle()
}

/** Moves the app to the `active` or `background` state. */
export async function setAppState(status) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock
  const activeListeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener)
  act(() => activeListeners.forEach((listener) => listener(status)))
  await waitForIdle()
}

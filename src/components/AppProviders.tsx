import type { ReactElement, ReactNode } from 'react'
import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { PersistGate } from 'redux-persist/integration/react'
import useLanguageSync from '../hooks/useLanguageSync'
import usePhoneStateSync from '../hooks/usePhoneStateSync'
import type { AppStore } from '../redux/store'
import { type Services, ServicesContext } from '../services'
import ToastHost from './ToastHost'

type Props = AppStore & { children: ReactNode; services: Services }

function PhoneSync(): null {
  useLanguageSync()
  usePhoneStateSync()
  return null
}

/** Provides what every screen needs, and renders `children` once the stored state is loaded. */
export default function AppProviders(props: Props): ReactElement {
  const { children, persistor, services, store } = props
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <PhoneSync />
              {children}
              <ToastHost />
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

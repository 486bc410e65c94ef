import { type ReactElement, useState } from 'react'
import AppProviders from './components/AppProviders'
import useCardSync from './hooks/cards/useCardSync'
import useInboxSync from './hooks/inbox/useInboxSync'
import usePushNotifications from './hooks/push/usePushNotifications'
import useTrainerSync from './hooks/trainer/useTrainerSync'
import useBookingSync from './hooks/useBookingSync'
import useLiveUpdates from './hooks/useLiveUpdates'
import usePendingBookingRecovery from './hooks/usePendingBookingRecovery'
import useServerLanguageSync from './hooks/useServerLanguageSync'
import { createAppStore } from './redux/store'
import Routes from './Routes'
import type { Services } from './services'

type Props = { apiUrl: string; services: Services }

/** Keeps the phone's data current on every screen. */
function ServerSync(): null {
  useBookingSync()
  useCardSync()
  useInboxSync()
  useLiveUpdates()
  usePendingBookingRecovery()
  usePushNotifications()
  useServerLanguageSync()
  useTrainerSync()
  return null
}

export default function App({ apiUrl, services }: Props): ReactElement {
  const [appStore] = useState(() => createAppStore(services, apiUrl))
  const [isNavigationReady, setIsNavigationReady] = useState(false)

  function handleNavigationReady(): void {
    setIsNavigationReady(true)
    void services.splash.hide()
  }

  return (
    <AppProviders {...appStore} services={services}>
      <Routes onReady={handleNavigationReady} />
      {isNavigationReady && <ServerSync />}
    </AppProviders>
  )
}

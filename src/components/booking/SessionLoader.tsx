import type { ReactElement } from 'react'
import {
  type ClassSessionResponse,
  type StudioResponse,
  useGetSessionQuery,
} from '../../api/generated'
import { useAppSelector } from '../../redux/hooks'
import { selectScheduledSession, selectStudio } from '../../redux/schedule'
import type { RootState } from '../../redux/store'
import { selectTickets } from '../../redux/tickets'
import { selectWaitlistEntry } from '../../redux/waitlist'
import ErrorState from '../ErrorState'
import Header from '../Header'
import Screen from '../Screen'
import Skeleton from '../Skeleton'

export type LoadedSession = { session: ClassSessionResponse; studio: StudioResponse }

type Props = {
  children: (loaded: LoadedSession) => ReactElement
  sessionId: string
  /** The header's title while the class loads. */
  title: string
}

function selectStoredSession(state: RootState, id: string): ClassSessionResponse | undefined {
  return (
    selectScheduledSession(state, id) ??
    selectWaitlistEntry(state, id)?.session ??
    selectTickets(state).find((ticket) => ticket.sessionId === id)?.sessionSnapshot
  )
}

function selectStoredStudio(state: RootState, id?: string): StudioResponse | undefined {
  return (
    selectStudio(state, id) ?? selectTickets(state).find(({ studio }) => studio.id === id)?.studio
  )
}

/** Renders a screen about one class: from its stored copy at once, then from the server. */
export default function SessionLoader({ children, sessionId, title }: Props): ReactElement {
  const query = useGetSessionQuery({ id: sessionId }, { refetchOnMountOrArgChange: true })
  const storedSession = useAppSelector((state) => selectStoredSession(state, sessionId))
  const session = query.currentData ?? storedSession
  const studio = useAppSelector((state) => selectStoredStudio(state, session?.studioId))

  if (session && studio) {
    return children({ session, studio })
  }
  return (
    <Screen header={<Header title={title} />} scroll>
      {query.isFetching ? (
        <Skeleton hasAvatar rowCount={3} />
      ) : (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      )}
    </Screen>
  )
}

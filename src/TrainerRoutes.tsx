import type { ReactElement } from 'react'
import Header from './components/Header'
import Screen from './components/Screen'

export type TrainerStackParams = {
  RosterHome: undefined
  ClassRoster: { sessionId: string }
  Scanner: { sessionId: string }
}

export default function TrainerRoutes(): ReactElement {
  return <Screen header={<Header leading="logo" />} />
}

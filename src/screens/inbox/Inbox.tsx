import type { ReactElement } from 'react'
import Header from '../../components/Header'
import Screen from '../../components/Screen'

export default function Inbox(): ReactElement {
  return <Screen header={<Header leading="logo" />} />
}

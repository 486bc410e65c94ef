import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack'
import type { ReactElement } from 'react'
import useRosterQuery from './hooks/trainer/useRosterQuery'
import useTrainerLanguageSync from './hooks/trainer/useTrainerLanguageSync'
import useStackOptions from './hooks/useStackOptions'
import ClassRoster from './screens/trainer/ClassRoster'
import RosterHome from './screens/trainer/RosterHome'
import Scanner from './screens/trainer/Scanner'

export type TrainerStackParams = {
  RosterHome: undefined
  ClassRoster: { sessionId: string }
  Scanner: { sessionId: string }
}

export type TrainerScreenProps<Name extends keyof TrainerStackParams> = StackScreenProps<
  TrainerStackParams,
  Name
>

const Stack = createStackNavigator<TrainerStackParams>()

export default function TrainerRoutes(): ReactElement {
  const screenOptions = useStackOptions()
  useRosterQuery()
  useTrainerLanguageSync()
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen component={RosterHome} name="RosterHome" />
      <Stack.Screen component={ClassRoster} name="ClassRoster" />
      <Stack.Screen component={Scanner} name="Scanner" />
    </Stack.Navigator>
  )
}

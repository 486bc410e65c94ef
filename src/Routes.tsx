import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import type { ReactElement } from 'react'
import { navigationRef, type RootStackParams } from './global/navigation'
import useStackOptions from './hooks/useStackOptions'
import { useAppSelector } from './redux/hooks'
import { selectIsTrainerSignedIn } from './redux/trainer'
import Restore from './screens/cards/Restore'
import ChangeReview from './screens/ChangeReview'
import ClassDetail from './screens/ClassDetail'
import Details from './screens/Details'
import Chat from './screens/inbox/Chat'
import JoinWaitlist from './screens/JoinWaitlist'
import MoveBooking from './screens/MoveBooking'
import Ticket from './screens/Ticket'
import TrainerSignIn from './screens/trainer/TrainerSignIn'
import TabRoutes from './TabRoutes'
import TrainerRoutes from './TrainerRoutes'

const Stack = createStackNavigator<RootStackParams>()

type Props = { onReady: () => void }

export default function Routes({ onReady }: Props): ReactElement {
  const isTrainerSignedIn = useAppSelector(selectIsTrainerSignedIn)
  const screenOptions = useStackOptions()
  return (
    <NavigationContainer documentTitle={{ enabled: false }} onReady={onReady} ref={navigationRef}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isTrainerSignedIn ? (
          <Stack.Screen component={TrainerRoutes} name="Trainer" />
        ) : (
          <>
            <Stack.Screen component={TabRoutes} name="Tabs" />
            <Stack.Screen component={ClassDetail} name="ClassDetail" />
            <Stack.Screen component={Details} name="Details" />
            <Stack.Screen component={JoinWaitlist} name="JoinWaitlist" />
            <Stack.Screen component={MoveBooking} name="MoveBooking" />
            <Stack.Screen component={ChangeReview} name="ChangeReview" />
            {/* With `getId`, a tapped push opens a new screen and does not reuse the open one. */}
            <Stack.Screen
              component={Ticket}
              getId={({ params }) => params.bookingId}
              name="Ticket"
            />
            <Stack.Screen component={Chat} getId={({ params }) => params.studioId} name="Chat" />
            <Stack.Screen component={Restore} name="Restore" />
            <Stack.Screen component={TrainerSignIn} name="TrainerSignIn" />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

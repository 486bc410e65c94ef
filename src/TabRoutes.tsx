import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CreditCard from 'lucide-react-native/icons/credit-card'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import TicketIcon from 'lucide-react-native/icons/ticket'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Icon from './components/Icon'
import TabBar from './components/TabBar'
import type { TabParams } from './global/navigation'
import { useAppSelector } from './redux/hooks'
import { selectUnreadCount } from './redux/inbox'
import { selectOfferCount } from './redux/waitlist'
import Cards from './screens/cards/Cards'
import Inbox from './screens/inbox/Inbox'
import Schedule from './screens/Schedule'
import Tickets from './screens/Tickets'

const Tab = createBottomTabNavigator<TabParams>()

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Cards: CreditCard,
  Inbox: MessageCircle,
  Schedule: CalendarDays,
  Tickets: TicketIcon,
}

export default function TabRoutes(): ReactElement {
  const { t } = useTranslation()
  const offerCount = useAppSelector(selectOfferCount)
  const unreadCount = useAppSelector(selectUnreadCount)
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused }) => (
          <Icon color={focused ? 'primary' : 'textSecondary'} icon={TAB_ICONS[route.name]} />
        ),
        title: t(`tabs.${route.name}`),
      })}
      tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen component={Schedule} name="Schedule" />
      <Tab.Screen component={Tickets} name="Tickets" options={{ tabBarBadge: offerCount }} />
      <Tab.Screen component={Inbox} name="Inbox" options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen component={Cards} name="Cards" />
    </Tab.Navigator>
  )
}

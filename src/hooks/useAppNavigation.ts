import { useNavigation } from '@react-navigation/native'
import type { StackNavigationProp } from '@react-navigation/stack'
import type { RootStackParams } from '../global/navigation'

/** Returns the root stack's navigation, from any of its screens or tabs. */
export default function useAppNavigation(): StackNavigationProp<RootStackParams> {
  return useNavigation<StackNavigationProp<RootStackParams>>()
}

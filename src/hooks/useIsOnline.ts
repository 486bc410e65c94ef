import { useAppSelector } from '../redux/hooks'

/** Whether the phone has a network. The server can be unreachable even when it has. */
export default function useIsOnline(): boolean {
  return useAppSelector((state) => state.api.config.online)
}

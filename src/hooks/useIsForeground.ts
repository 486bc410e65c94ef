import { useAppSelector } from '../redux/hooks'

export default function useIsForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused)
}

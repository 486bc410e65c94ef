import type { AppThunk } from '../redux/store'
import type { PermissionStatus } from '../services'
import { api } from './generated'
import type { Dependencies } from './types'

/** A query, so that it is shared and is read again when the app returns from Settings. */
const pushPermissionApi = api
  .enhanceEndpoints({ addTagTypes: ['pushPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getPushPermission: build.query<PermissionStatus, undefined>({
        providesTags: ['pushPermission'],
        queryFn: async (_argument, { extra }) => ({
          data: await (extra as Dependencies).services.push.getPermissionStatus(),
        }),
      }),
    }),
  })

export function usePushPermission(): PermissionStatus | undefined {
  return pushPermissionApi.useGetPushPermissionQuery(undefined).data
}

/** Shows the system prompt, unless the user has already answered it. */
export function requestPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await Promise.allSettled([services.push.requestPermission()])
    dispatch(pushPermissionApi.util.invalidateTags(['pushPermission']))
  }
}

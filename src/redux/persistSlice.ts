import type { Reducer } from '@reduxjs/toolkit'
import { createMigrate, type MigrationManifest, persistReducer } from 'redux-persist'
import { sliceStorage } from './sliceStorage'

type Options<State> = {
  /** Maps each version after the first to the function that upgrades stored state to it. */
  migrations?: MigrationManifest
  version: number
  /** The fields to store. The slice's reducers keep each one bounded in size. */
  whitelist: (keyof State & string)[]
}

/** Stores a slice under its own key, with its own version. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { migrations = {}, version, whitelist }: Options<State>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      migrate: createMigrate(migrations),
      storage: sliceStorage,
      // After the default timeout, a slow read would be overwritten with the initial state.
      timeout: 0,
      version,
      whitelist,
    },
    slice.reducer,
  )
  // Hides the `_persist` field, which only redux-persist reads.
  return reducer as unknown as Reducer<State>
}

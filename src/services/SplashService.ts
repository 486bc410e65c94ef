export type SplashService = {
  /** Removes the launch screen, which covers the app until this is called. */
  hide(): Promise<void>
}

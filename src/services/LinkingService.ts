/** Opens other apps. Each method rejects when the phone has no app for the request. */
export type LinkingService = {
  /** `phoneNumber` is in E.164 format. */
  openDialer(phoneNumber: string): Promise<void>
  /** `destination` is a place name or a street address. */
  openDirections(destination: string): Promise<void>
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>
}

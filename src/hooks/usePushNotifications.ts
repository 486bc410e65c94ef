export default function usePushNotifications(): void {
  // Mounted once, by App.
}

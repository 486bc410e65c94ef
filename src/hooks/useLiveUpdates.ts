export default function useLiveUpdates(): void {
  // Mounted once, by App.
}

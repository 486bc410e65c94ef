export default function useInboxSync(): void {
  // Mounted once, by App.
}

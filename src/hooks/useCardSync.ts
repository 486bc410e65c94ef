export default function useCardSync(): void {
  // Mounted once, by App.
}

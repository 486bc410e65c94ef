export default function NotificationHint(): null {
  return null
}

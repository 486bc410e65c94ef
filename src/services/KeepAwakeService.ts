/** Stops the screen from sleeping between `activate` and `deactivate`. */
export type KeepAwakeService = {
  activate(): void
  deactivate(): void
}

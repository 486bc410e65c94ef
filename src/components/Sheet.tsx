import type { ComponentProps, ReactElement } from 'react'
import SheetContent from './SheetContent'
import SheetModal from './SheetModal'

type Props = ComponentProps<typeof SheetContent> & ComponentProps<typeof SheetModal>

/** A bottom sheet. It covers toasts, so it shows its errors in a `Banner`. */
export default function Sheet({ onClose, visible, ...contentProps }: Props): ReactElement {
  return (
    <SheetModal onClose={onClose} title={contentProps.title} visible={visible}>
      <SheetContent {...contentProps} />
    </SheetModal>
  )
}

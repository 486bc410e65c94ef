import type { ComponentProps, ReactElement } from 'react'
import ConfirmationActions from './ConfirmationActions'
import Sheet from './Sheet'
import Text from './Text'

type Props = ComponentProps<typeof ConfirmationActions> & {
  message: string
  title: string
  visible: boolean
}

/** Asks before a destructive action. */
export default function ConfirmationSheet(props: Props): ReactElement {
  const { message, title, visible, ...actionProps } = props
  return (
    <Sheet
      footer={<ConfirmationActions {...actionProps} />}
      onClose={actionProps.onClose}
      title={title}
      visible={visible}>
      <Text>{message}</Text>
    </Sheet>
  )
}

import { type ReactElement, useState } from 'react'
import type { RestoreResponse } from '../../api/generated'
import RestoreCodeStep from '../../components/restore/RestoreCodeStep'
import RestoreEmailStep from '../../components/restore/RestoreEmailStep'
import RestoreResult from '../../components/restore/RestoreResult'
import { selectLastContact } from '../../redux/contact'
import { useAppSelector } from '../../redux/hooks'

export default function Restore(): ReactElement {
  const lastContact = useAppSelector(selectLastContact)
  const [email, setEmail] = useState(lastContact.email)
  const [isCodeSent, setIsCodeSent] = useState(false)
  const [result, setResult] = useState<RestoreResponse>()

  function handleCodeSent(recipient: string): void {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  if (result) {
    return <RestoreResult result={result} />
  }
  return isCodeSent ? (
    <RestoreCodeStep
      email={email}
      onChangeEmail={() => setIsCodeSent(false)}
      onRestored={setResult}
    />
  ) : (
    <RestoreEmailStep defaultEmail={email} onCodeSent={handleCodeSent} />
  )
}

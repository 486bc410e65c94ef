import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { signedOut } from '../../redux/trainer/account'
import { selectQueue } from '../../redux/trainer/selectors'
import ConfirmationSheet from '../ConfirmationSheet'
import HeaderAction from '../HeaderAction'

/** Signs out, after a warning if check-ins are still waiting to sync. */
export default function SignOutAction(): ReactElement {
  const { t } = useTranslation('trainer')
  const dispatch = useAppDispatch()
  const count = useAppSelector(selectQueue).length
  const [warnedCount, setWarnedCount] = useState(0)
  const signOut = (): void => void dispatch(signedOut())
  return (
    <>
      <HeaderAction
        label={t('signOut.action')}
        onPress={count > 0 ? () => setWarnedCount(count) : signOut}
      />
      {warnedCount > 0 && (
        <ConfirmationSheet
          cancelLabel={t('signOut.cancel')}
          confirmLabel={t('signOut.confirm')}
          message={t('signOut.message', { count: warnedCount })}
          onClose={() => setWarnedCount(0)}
          onConfirm={signOut}
          title={t('signOut.title')}
          visible
        />
      )}
    </>
  )
}

import { useStorageAction } from '../../hooks/useStorageAction'
import { ActionFailureNotice } from './ActionFailureNotice'
import { Button } from './Button'
import { Dialog } from './Dialog'

/** Asks before a destructive action, and stays open with an error if `onConfirm` rejects. */
export function ConfirmDialog({ confirmLabel, confirmVariant = 'destructive', onConfirm, children, ...dialogProps }) {
  const { runAction, hasFailed } = useStorageAction(onConfirm)

  return (
    <Dialog {...dialogProps}>
      {hasFailed && <ActionFailureNotice />}
      {children}
      <Button variant={confirmVariant} label={confirmLabel} onPress={runAction} />
    </Dialog>
  )
}

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import ErrorMessage from '../base/ErrorMessage';
import Button from '../controls/Button';
import Dialog from './Dialog';

/** Closes when `onConfirm` resolves, and stays open with the error when it rejects. */
export default function ConfirmDialog({
  icon = 'trash-can-outline',
  isDestructive = true,
  cancelLabel = 'Cancel',
  confirmLabel,
  onConfirm,
  formatError,
  children,
  ...dialogProps
}) {
  const { closeOverlay } = useOverlay();
  const { runTask, isPending, errorMessage } = useTaskRunner(formatError);
  const isCompact = useIsCompact();
  const buttonStyle = !isCompact && styles.rowButton;

  async function confirmAndClose() {
    await onConfirm();
    closeOverlay();
  }

  return (
    <Dialog
      icon={icon}
      isDestructive={isDestructive}
      isBusy={isPending}
      {...dialogProps}
    >
      {children}
      <ErrorMessage message={errorMessage} isBanner />
      <View style={isCompact ? styles.buttonColumn : styles.buttonRow}>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={closeOverlay}
          disabled={isPending}
          style={buttonStyle}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => runTask(confirmAndClose)}
          disabled={isPending}
          style={buttonStyle}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: SPACING.md },
  buttonColumn: { flexDirection: 'column-reverse', gap: SPACING.sm },
  rowButton: { flex: 1 },
});

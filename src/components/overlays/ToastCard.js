import { View } from 'react-native';
import {
  CONTENT_COLUMN,
  MIN_HEIGHTS,
  RADII,
  SPACING,
} from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useTheme';
import { hideToast, showToast } from '../../utils/toast';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';

/**
 * The buttons are not `cancelable`, or the toast's swipe handler would take a tap
 * that moves 2 points.
 */
export default function ToastCard({ message, isError, isUndoable }) {
  const styles = useStyles();
  const { undoLastAction } = useActions();
  const canUndo = useAppStore(state => state.undoSnapshot !== null);
  useAnnouncement(isUndoable ? `${message}. Undo is available.` : message);

  async function handleUndo() {
    try {
      await undoLastAction();
      showToast('Undone');
    } catch {
      showToast('Could not undo. Free some space and try again', {
        isError: true,
        isUndoable: true,
      });
    }
  }

  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.card}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color="accent" />
        <AppText role="alert" color="onHeader" style={styles.message}>
          {message}
        </AppText>
        {isUndoable && canUndo && (
          <Touchable
            label="Undo"
            onPress={handleUndo}
            cancelable={false}
            style={styles.undoButton}
          >
            <AppText variant="label" color="accent">
              Undo
            </AppText>
          </Touchable>
        )}
        <IconButton
          icon="close"
          variant="headerMuted"
          isSmall
          label="Dismiss"
          onPress={hideToast}
          cancelable={false}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    minHeight: MIN_HEIGHTS.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  undoButton: {
    minHeight: MIN_HEIGHTS.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));

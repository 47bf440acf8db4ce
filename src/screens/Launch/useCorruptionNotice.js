import { useEffect } from 'react';
import NoticeDialog from '../../components/overlays/NoticeDialog';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';

/** Tells the user, once, that the load fell back to the previous file. */
export function useCorruptionNotice() {
  const isPrimaryCorrupt = useAppStore(state => state.isPrimaryCorrupt);
  const { acknowledgeCorruption } = useActions();
  const { openOverlay } = useOverlay();

  useEffect(() => {
    if (isPrimaryCorrupt) {
      acknowledgeCorruption();
      openOverlay(
        <NoticeDialog
          icon="history"
          title="Your last change may be missing"
          message="The latest save was incomplete, so Rotacell opened the one before it."
        />,
      );
    }
  }, [isPrimaryCorrupt, acknowledgeCorruption, openOverlay]);
}

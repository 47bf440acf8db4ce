import { useOverlay } from '../../hooks/useOverlay';
import Button from '../controls/Button';
import Dialog from './Dialog';

export default function NoticeDialog({ children, ...dialogProps }) {
  const { closeOverlay } = useOverlay();
  return (
    <Dialog {...dialogProps}>
      {children}
      <Button label="OK" onPress={closeOverlay} />
    </Dialog>
  );
}

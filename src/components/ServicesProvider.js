import { useEffect, useState } from 'react';
import { StoreContext } from '../hooks/useAppStore';
import { ServicesContext } from '../hooks/useServices';
import { createAppStore } from '../store/createAppStore';

/** Provides `services` and the store that is built on them, and starts the initial load. */
export default function ServicesProvider({ services, children }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.getState().actions.loadAppData();
    // A share target can read an export after the share sheet closes, so exports are
    // removed at launch. A failure needs no report: the next launch tries again.
    services.fileTransfer.clearExports().catch(() => {});
  }, [store, services]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>{children}</StoreContext>
    </ServicesContext>
  );
}

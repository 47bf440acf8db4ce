import { useMemo, useRef } from 'react';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { getRotation } from '../../domain/queries/rotation';
import { useAppData } from '../../hooks/useAppStore';
import EmptyHome from './EmptyHome';
import RotationList from './RotationList';
import SectionCounts from './SectionCounts';

export default function HomeScreen() {
  const appData = useAppData();
  const rotation = useMemo(() => getRotation(appData), [appData]);
  const listRef = useRef(null);

  if (appData.sets.every(batterySet => batterySet.retired)) {
    return (
      <Screen>
        <ScreenHeader title="Rotacell" />
        <EmptyHome hasRetiredSets={appData.sets.length > 0} />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Rotacell"
        actions={
          <SectionCounts
            rotation={rotation}
            onSelect={section => listRef.current.scrollToSection(section)}
          />
        }
      />
      <RotationList ref={listRef} rotation={rotation} />
    </Screen>
  );
}

import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import Screen from '../../components/layout/Screen';
import { filterSets, listSetsByLabel } from '../../domain/queries/setList';
import { useAppData } from '../../hooks/useAppStore';
import { usePageStyle } from '../../hooks/useLayout';
import EmptySets from './EmptySets';
import SetRow from './SetRow';
import SetsHeader from './SetsHeader';

export default function SetsScreen() {
  const appData = useAppData();
  const { defaultSizeFilter } = appData.preferences;
  const sets = useMemo(() => listSetsByLabel(appData), [appData]);
  // The key resets the filters when their default changes, and when they could hide new sets.
  const filterKey = `${defaultSizeFilter} ${appData.sets.at(-1)?.id}`;
  return (
    <FilteredSets
      key={filterKey}
      sets={sets}
      defaultSizeFilter={defaultSizeFilter}
    />
  );
}

function FilteredSets({ sets, defaultSizeFilter }) {
  const pageStyle = usePageStyle();
  const [filters, setFilters] = useState({
    sizeFilter: defaultSizeFilter,
    includesRetired: false,
    query: '',
  });
  const matchingSets = useMemo(
    () => filterSets(sets, filters),
    [sets, filters],
  );

  return (
    <Screen>
      <SetsHeader
        filters={filters}
        onChange={changes => setFilters({ ...filters, ...changes })}
      />
      {matchingSets.length === 0 ? (
        <EmptySets
          hasSets={sets.length > 0}
          onShowAll={() =>
            setFilters({ sizeFilter: 'All', includesRetired: true, query: '' })
          }
        />
      ) : (
        <FlatList
          data={matchingSets}
          renderItem={({ item }) => (
            <SetRow batterySet={item} isSearchResult={filters.query !== ''} />
          )}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          windowSize={5}
          contentContainerStyle={pageStyle}
        />
      )}
    </Screen>
  );
}

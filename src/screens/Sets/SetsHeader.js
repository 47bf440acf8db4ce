import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/base/AppText';
import IconButton from '../../components/controls/IconButton';
import SwitchRow from '../../components/controls/SwitchRow';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SizeFilter from '../../components/sets/SizeFilter';
import { SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsRowStacked } from '../../hooks/useLayout';
import SearchInput from './SearchInput';

/** `onChange` receives the changed entries of `filters`. */
export default function SetsHeader({ filters, onChange }) {
  const navigation = useNavigation();
  const isRowStacked = useIsRowStacked();
  const isFocused = useIsFocused();
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch() {
    setIsSearching(false);
    onChange({ query: '' });
  }

  useBackHandler(closeSearch, isSearching && isFocused);

  const actions = isSearching ? (
    <>
      <SearchInput
        value={filters.query}
        onChange={query => onChange({ query })}
      />
      <IconButton icon="close" label="Close search" onPress={closeSearch} />
    </>
  ) : (
    <>
      <IconButton
        icon="magnify"
        label="Search"
        onPress={() => setIsSearching(true)}
      />
      <IconButton
        icon="plus"
        variant="accent"
        label="Add set"
        onPress={() => navigation.navigate('SetEditor')}
      />
    </>
  );

  return (
    <ScreenHeader title={isSearching ? null : 'Sets'} actions={actions}>
      <View style={[styles.filterRow, isRowStacked && styles.wrapping]}>
        <SizeFilter
          label="Size filter"
          value={filters.sizeFilter}
          onChange={sizeFilter => onChange({ sizeFilter })}
          isOnHeader
        />
        <SwitchRow
          label="Show retired"
          isOn={filters.includesRetired}
          isOnHeader
          onChange={includesRetired => onChange({ includesRetired })}
          style={styles.retiredSwitch}
        >
          <AppText
            variant="caption"
            color="onHeaderMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.retiredLabel}
          >
            Show retired
          </AppText>
        </SwitchRow>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  retiredSwitch: { flexShrink: 1 },
  retiredLabel: { flexShrink: 1, textAlign: 'right' },
});

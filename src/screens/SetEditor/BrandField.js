import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ChoicePill from '../../components/controls/ChoicePill';
import PillScroller from '../../components/controls/PillScroller';
import TextField from '../../components/form/TextField';
import { MAX_TEXT_LENGTHS } from '../../domain/model';
import {
  filterBrandSuggestions,
  listBrandSuggestions,
} from '../../domain/queries/setSuggestions';
import { matchesSuggestion } from './matchesSuggestion';

/** The brand input, with chips that fill brand and rated capacity together. */
export default function BrandField({ form, sets }) {
  const [size, brand, ratedMah] = useWatch({
    control: form.control,
    name: ['size', 'brand', 'ratedMah'],
  });
  const suggestions = useMemo(
    () => listBrandSuggestions(sets, size),
    [sets, size],
  );

  function applySuggestion(suggestion) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('brand', suggestion.brand, options);
    form.setValue('ratedMah', String(suggestion.ratedMah), options);
  }

  return (
    <View style={styles.field}>
      <TextField
        form={form}
        name="brand"
        nextName="ratedMah"
        label="Brand"
        isOptional
        maxCharacters={MAX_TEXT_LENGTHS.brand}
        autoCorrect={false}
      />
      <PillScroller label="Brand and capacity suggestions">
        {filterBrandSuggestions(suggestions, brand).map(suggestion => (
          <ChoicePill
            key={`${suggestion.ratedMah} ${suggestion.brand}`}
            label={`${suggestion.brand} · ${suggestion.ratedMah}`}
            isSelected={matchesSuggestion({ brand, ratedMah }, suggestion)}
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </PillScroller>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 2 } });

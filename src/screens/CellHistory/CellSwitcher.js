import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoicePill from '../../components/controls/ChoicePill';
import PillScroller from '../../components/controls/PillScroller';
import { listCellIndexes } from '../../domain/model';

export default function CellSwitcher({ cellCount, selectedIndex, onSelect }) {
  const scrollerRef = useRef(null);

  function revealSelectedCell(contentWidth) {
    const pillWidth = contentWidth / cellCount;
    // Leaves part of the two preceding pills visible.
    const x = Math.max(0, (selectedIndex - 2.5) * pillWidth);
    scrollerRef.current.scrollTo({ x, animated: false });
  }

  return (
    <View style={styles.frame}>
      <PillScroller
        ref={scrollerRef}
        label="Cell"
        onContentSizeChange={revealSelectedCell}
      >
        {listCellIndexes(cellCount).map(cellIndex => (
          <ChoicePill
            key={cellIndex}
            label={`Cell ${cellIndex}`}
            isSelected={cellIndex === selectedIndex}
            onPress={() => onSelect(cellIndex)}
            style={styles.pill}
          />
        ))}
      </PillScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: -6 },
  pill: { flexGrow: 1, minWidth: 66 },
});

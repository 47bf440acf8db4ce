import { Children } from 'react';
import { View } from 'react-native';
import CardRow from './CardRow';
import CardTitle from './CardTitle';

/** Takes CardTitle's props. Each child becomes one row. */
export default function TitledCard({ children, ...titleProps }) {
  const rows = Children.toArray(children);
  return (
    <View>
      <CardTitle {...titleProps} />
      {rows.map((row, index) => (
        <CardRow key={row.key} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}

import { Children } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import Card from './Card';

/** A card of rows with a hairline between them. */
export default function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));

import { StyleSheet, useWindowDimensions } from 'react-native';
import Row from '../../../components/Row';
import text from '../../../i18n';
import SourceTile from './SourceTile';

const NARROWEST_TILE = 88;

/** The three sources side by side, or one under another where the text is large. */
export default function SourceTiles({ review, canShare, value, onChange }) {
  const words = text.vehicles;
  const flexBasis = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <Row wrap role="radiogroup" aria-label={words.source} style={styles.row}>
      {review.sources.map((option) => {
        const barred = option.source === 'shared' && !canShare;
        return (
          <SourceTile
            key={option.source}
            {...option}
            needs={
              barred ? words.sharedOnlyForFuel : words.sources[option.source].needs(review.lines[0])
            }
            disabled={barred}
            chosen={option.source === value}
            onPress={() => onChange(option.source)}
            style={{ flexBasis }}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import DriveMap from '../../components/drives/DriveMap';
import DrawnMap from '../../components/map/DrawnMap';
import TollLines from '../../components/tolls/TollLines';
import Words from '../../components/Words';
import text from '../../i18n';
import DriveTotal from './DriveTotal';
import SplitLines from './SplitLines';

/** Android cannot capture Google's map, so the card's is always drawn. */
export default function ShareCard({ ref, drive, withMap }) {
  const { points, crossings, split } = drive;
  return (
    <Card ref={ref} collapsable={false} style={styles.card}>
      <DriveTotal drive={drive} />
      {withMap && <DriveMap as={DrawnMap} height={180} points={points} crossings={crossings} />}
      {split.length > 1 && (
        <>
          <Words kind="heading">{text.receipt.split.ways(split)}</Words>
          <SplitLines split={split} />
        </>
      )}
      {crossings.length > 0 && (
        <>
          <Words kind="heading">{text.common.tolls}</Words>
          <TollLines crossings={crossings} />
        </>
      )}
      <Words kind="small" tone="quiet">
        {text.receipt.card.estimate}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: 0 } });

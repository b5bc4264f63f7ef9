import { printAsync } from 'expo-print';

/** Android's print dialog also offers "Save as PDF", where its share sheet may offer neither. */
export const printPage = ({ html }) => printAsync({ html });

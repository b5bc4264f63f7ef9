import FigureLine from '../../components/FigureLine';
import Stack from '../../components/Stack';
import text from '../../i18n';

export default function CrossingRow({ crossing, children }) {
  const { trip, amount } = text.receipt.tolls;
  return (
    <Stack gap="sm">
      <FigureLine
        strong
        name={trip(crossing)}
        detail={crossing.expressway}
        figure={amount(crossing)}
      />
      {children}
    </Stack>
  );
}

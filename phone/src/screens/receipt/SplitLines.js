import FigureLine from '../../components/FigureLine';
import { pesos } from '../../i18n/format';

export default function SplitLines({ split }) {
  return split.map(({ label, amount }, index) => (
    <FigureLine key={index} name={label} figure={pesos(amount)} />
  ));
}

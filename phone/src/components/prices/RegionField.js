import { REGIONS } from '@fueltoll/core';
import text from '../../i18n';
import PickerField from '../form/PickerField';

const OPTIONS = REGIONS.map(({ id, label }) => ({ value: id, title: label }));

export default function RegionField(field) {
  return <PickerField label={text.prices.priceRegion} options={OPTIONS} {...field} />;
}

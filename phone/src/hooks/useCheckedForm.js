import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import text from '../i18n';

const CHECKING = {
  abortEarly: false,
  errors: { wrap: { label: false } },
  messages: text.common.fieldErrors,
};

/** A react-hook-form checked by one of core's joi schemas. */
export default function useCheckedForm(schema, defaultValues) {
  return useForm({ resolver: joiResolver(schema, CHECKING), defaultValues });
}

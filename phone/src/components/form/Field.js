import Stack from '../Stack';
import Words from '../Words';

/** A label over a control, and its error or hint beneath. */
export default function Field({ label, hint, error, grow, children }) {
  return (
    <Stack gap="xs" grow={grow} style={grow && { alignSelf: 'flex-start' }}>
      <Words kind="label" tone="quiet">
        {label}
      </Words>
      {children}
      {error ? (
        <Words kind="small" tone="error" role="alert">
          {error}
        </Words>
      ) : null}
      {hint && !error ? (
        <Words kind="small" tone="quiet">
          {hint}
        </Words>
      ) : null}
    </Stack>
  );
}

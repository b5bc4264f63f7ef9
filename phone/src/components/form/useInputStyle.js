import { BORDER, CORNER, FACE, SPACE, themedStyles } from '../../theme';

/** The box that every kind of input shares. */
export default function useInputStyle(error) {
  const styles = useStyles();
  return [styles.input, error ? styles.wrong : null];
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.input,
    borderWidth: BORDER,
    borderStyle: 'solid',
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FACE.regular,
    // Safari on a phone zooms in on a smaller field.
    fontSize: 16,
  },
  wrong: { borderColor: colors.errorMark },
}));

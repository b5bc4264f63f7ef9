import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, themedStyles } from '../../theme';
import PageHeader from './PageHeader';

/** Keeps a page's header, body and footer clear of the system bars and the keyboard. */
export default function PageFrame({ title, mark, actions, footer, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {title ? <PageHeader title={title} mark={mark} actions={actions} /> : null}
      {children}
      <View style={[footer && styles.footerBar, { paddingBottom: aboveTabs ? 0 : bottom }]}>
        {footer ? <View style={[COLUMN, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TextField from '../../../components/form/TextField';
import Sheet from '../../../components/Sheet';
import text from '../../../i18n';
import ProfileResults from './ProfileResults';

export default function ProfileSheet({ type, onAdopt, onClose }) {
  const [query, setQuery] = useState('');
  return (
    <Sheet title={text.profiles.adopt} onClose={onClose}>
      <TextField
        {...text.profiles.search}
        value={query}
        onChange={setQuery}
        maxLength={60}
        autoCorrect={false}
        inputMode="search"
      />
      <View style={styles.results}>
        <ProfileResults query={query.trim()} type={type} onAdopt={onAdopt} />
      </View>
    </Sheet>
  );
}

// Room for a few results, so that the field doesn't jump as they come and go.
const styles = StyleSheet.create({ results: { minHeight: 280 } });

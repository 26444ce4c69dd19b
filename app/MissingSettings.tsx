import { hide } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** For whoever built the app without its settings. Plain, since nothing else has started. */
export function MissingSettings({ names }: { names: string[] }): ReactElement {
  useEffect(() => hide(), []);

  return (
    <View style={styles.page}>
      <Text role="heading" style={styles.heading}>
        This build has no server to talk to
      </Text>
      <Text style={styles.text}>Add these settings to .env and build Headgate again:</Text>
      {names.map((name) => (
        <Text key={name} selectable style={styles.text}>
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: 12, padding: 24, backgroundColor: 'white' },
  heading: { fontSize: 20, fontWeight: '600', color: 'black' },
  text: { fontSize: 16, color: 'black' },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER } from '@/constants/theme';
import { themedStyles } from '../theme/palette';
import { Text } from './Text';

/** A small outlined word beside a record, such as "Hold" or "Bred". */
export function Marker({ label, alert = false }: { label: string; alert?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, alert && styles.alert]}>
      <Text variant="badge" tone={alert ? 'alert' : 'ink'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  marker: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  alert: { borderColor: palette.alert },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, themedStyles } from '@/components';
import { CORNER } from '@/constants/theme';
import type { MapMarker } from '@/src/devices';
import type { Point } from '@/src/records/schemas/land';

const MARKER_SIZE = 28;

export function buildPositionMarker(point: Point): MapMarker {
  return { key: 'position', point, width: MARKER_SIZE, height: MARKER_SIZE, content: <PositionIcon /> };
}

function PositionIcon(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name="crosshairs-gps" size={22} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.background,
  },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, RecordButton, Text, themedStyles, Touchable, type IconName } from '@/components';
import { LAYOUT, SPACE, TYPEFACE } from '@/constants/theme';

import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-outline',
  Herd: 'cow',
  Fields: 'map-outline',
  Equipment: 'tractor',
  Weather: 'weather-pouring',
  More: 'dots-horizontal',
};

const BAR_HEIGHT = 64;

/** The tabs, with the "+" that floats above them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <RecordButton bottom={BAR_HEIGHT + insets.bottom} onPress={() => navigation.navigate('Record')} />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ name }, index) => (
            <TabButton
              key={name}
              name={name as keyof TabRoutes}
              isCurrent={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  isCurrent: boolean;
}

function TabButton({ name, isCurrent, navigation }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const tone = isCurrent ? 'ink' : 'idle';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isCurrent}
      style={styles.tab}
      onPress={() => navigation.navigate(name)}
    >
      <Icon name={ICONS[name]} tone={tone} />
      {/* Six labels fill a small phone as they are, so, like the system's own, they keep their size. */}
      <Text
        variant="axis"
        tone={tone}
        allowFontScaling={false}
        numberOfLines={1}
        style={isCurrent && styles.current}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.background },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: LAYOUT.column,
    height: BAR_HEIGHT,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs / 2 },
  current: { fontFamily: TYPEFACE.semibold },
}));

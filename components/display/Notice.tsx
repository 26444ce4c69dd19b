import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/theme';
import { TextLink } from '../controls/TextLink';
import type { Action } from '../controls/Touchable';
import { themedStyles } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Strong, Text } from './Text';

interface Props {
  /** Opens the message, in bold. */
  title?: string;
  message?: string;
  icon?: IconName;
  alert?: boolean;
  action?: Action;
}

/** `action` wraps below text that it would leave narrower than this, at the default text size. */
const MIN_TEXT_WIDTH = 160;

/** A bordered banner: red for a hold or an error, grey for something worth knowing. */
export function Notice({ title, message, icon, alert = false, action }: Props): ReactNode {
  const styles = useStyles();
  const tone = alert ? 'alert' : 'ink';
  return (
    <View role={alert ? 'alert' : undefined} style={[styles.notice, alert && styles.alert]}>
      <Icon name={icon ?? (alert ? 'alert-circle-outline' : 'information-outline')} tone={tone} />
      <View style={styles.content}>
        <Text
          variant="detail"
          tone={tone}
          style={[styles.words, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}
        >
          {title ? <Strong>{title} </Strong> : null}
          {message}
        </Text>
        {action && <TextLink label={action.label} tone={tone} onPress={action.onPress} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.border,
  },
  alert: { borderColor: palette.alert },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 11 },
}));

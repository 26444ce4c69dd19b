import { memo, type ReactNode } from 'react';
import { PixelRatio, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { TAG_HOLE, TAG_SIDE, TAG_TEXT_CENTRE, tagOutline } from '@/constants/tagOutline';
import { TYPEFACE } from '@/constants/theme';
import { themedStyles, usePalette } from '../theme/palette';
import { fitTag } from './tagFit';

const HEIGHTS = { small: 52, medium: 68, large: 76, logo: 88 } as const;
const MOST_GROWTH = 1.3;
/** Leaves room for words beside the longest tag on the narrowest phone. */
const WIDEST = 148;

interface Props {
  tag: string | null | undefined;
  size?: keyof typeof HEIGHTS;
  filled?: boolean;
}

/** An animal, drawn as its ear tag. One with no tag gets a dashed, empty outline. */
export function EarTag({ tag, size = 'small', filled = false }: Props): ReactNode {
  const styles = useStyles();
  const { fontSize, width } = fitTag(tag ?? '');
  const height = HEIGHTS[size] * Math.min(PixelRatio.getFontScale(), MOST_GROWTH);
  const scale = Math.min(height / TAG_SIDE, WIDEST / width);
  const solid = filled && !!tag;
  const lineHeight = 26 * scale;
  return (
    <View>
      <TagShape width={width} scale={scale} solid={solid} blank={!tag} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.text,
          solid && styles.inverse,
          {
            width: width * scale,
            top: TAG_TEXT_CENTRE * scale - lineHeight / 2,
            fontSize: fontSize * scale,
            lineHeight,
          },
        ]}
      >
        {tag || '–'}
      </Text>
    </View>
  );
}

interface ShapeProps {
  width: number;
  scale: number;
  solid: boolean;
  blank: boolean;
}

// Kept apart from the lettering, so that a recycled list row redraws only its text.
const TagShape = memo(function TagShape({ width, scale, solid, blank }: ShapeProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={width * scale} height={TAG_SIDE * scale} viewBox={`0 0 ${width} ${TAG_SIDE}`}>
      <Path
        d={tagOutline(width)}
        fill={solid ? palette.ink : palette.tile}
        stroke={blank ? palette.idle : palette.ink}
        strokeWidth={solid ? 0 : 1.3}
        strokeDasharray={blank ? '3 3' : undefined}
      />
      <Circle
        cx={width / 2}
        cy={TAG_HOLE.y}
        r={TAG_HOLE.radius}
        fill={solid ? palette.background : palette.ink}
      />
    </Svg>
  );
});

const useStyles = themedStyles((palette) => ({
  text: { position: 'absolute', textAlign: 'center', fontFamily: TYPEFACE.semibold, color: palette.ink },
  inverse: { color: palette.background },
}));

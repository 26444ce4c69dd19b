import { createContext, use, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** What `forwardRef` returns. */
interface ForwardRefComponent {
  render(props: ScalingProps, ref: unknown): ReactNode;
}

const SCALED_PROPERTIES = ['fontSize', 'lineHeight', 'letterSpacing'] as const;

function scaleStyle(style: TextProps['style'], scale: number): TextStyle {
  const scaledStyle = { ...StyleSheet.flatten(style) };
  for (const property of SCALED_PROPERTIES) {
    const value = scaledStyle[property];
    if (value) scaledStyle[property] = value * scale;
  }
  return scaledStyle;
}

/** Emulates a phone's text size setting. React Native Web fixes `fontScale` at 1 and ignores the scaling props. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  // Nested text inherits its parent's limit.
  const ScaleContext = createContext(fontScale);
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const inheritedScale = use(ScaleContext);
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || inheritedScale;
      const scale = Math.min(fontScale, maxScale);
      return (
        <ScaleContext value={scale}>
          {render({ ...props, style: scaleStyle(props.style, scale) }, ref)}
        </ScaleContext>
      );
    };
  }
}

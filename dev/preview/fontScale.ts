import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

type ScalingProps = Pick<TextProps, "style" | "allowFontScaling" | "maxFontSizeMultiplier">;

/** What `forwardRef` returns, which react-native-web's Text and TextInput are. */
interface ForwardRefComponent {
  render: (props: ScalingProps, ref: unknown) => unknown;
}

function scaleProps(props: ScalingProps, fontScale: number): ScalingProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates Android's font size setting, which react-native-web lacks. The scaling is linear, as
 * before Android 14, and so the worst case for a layout. Call it before the first render.
 */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, fontScale), ref);
  }
  const reportFontScale = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);
}

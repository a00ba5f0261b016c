import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** Found by the role "slider", and driven by the events "valueChange" and "slidingComplete". */
export default function Slider(props: ViewProps & { value?: number }): ReactElement {
  return <View accessible role="slider" aria-valuenow={props.value} {...props} />;
}

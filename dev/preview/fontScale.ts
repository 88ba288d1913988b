/// <reference lib="dom" />
// A phone's text size setting, which react-native-web lacks.
import type {ForwardRefRenderFunction} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {create} from 'zustand';

const useFontScale = create(() => 1);

function scaleTextStyle(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return {...props, style: [props.style, scaledStyle]};
}

/** @param component A result of `forwardRef`, as react-native-web's components are. */
function addFontScaling(component: unknown) {
  const target = component as {
    render: ForwardRefRenderFunction<unknown, TextProps>;
  };
  const {render} = target;
  target.render = function ScaledText(props, ref) {
    return render(scaleTextStyle(props, useFontScale()), ref);
  };
}

addFontScaling(Text);
addFontScaling(TextInput);

// Runs before the listeners of `useWindowDimensions`, which receive the same object.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = useFontScale.getState();
});

export function setFontScale(fontScale: number) {
  useFontScale.setState(fontScale, true);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

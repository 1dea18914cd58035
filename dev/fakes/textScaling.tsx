import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { TextScalingService } from '../../src/services';
import type { Fake } from './fake';

interface TextScalingState {
  fontScale: number;
}

export function createFakeTextScaling(): Fake<
  TextScalingService,
  TextScalingState
> {
  const store = createStore<TextScalingState>(() => ({ fontScale: 1 }));
  const useFontScale = () => useStore(store).fontScale;

  function ScaledText({ style, ...textProps }: TextProps) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = textProps;
    const scale = Math.min(
      useFontScale(),
      allowFontScaling ? (maxFontSizeMultiplier ?? Infinity) : 1,
    );
    if (scale === 1) {
      return <Text {...textProps} style={style} />;
    }

    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Text {...textProps} style={[style, scaledStyle]} />;
  }

  return { store, Text: ScaledText, useFontScale };
}

// react-native-web fixes the font scale at 1 and ignores `maxFontSizeMultiplier`. This module applies the
// `fontScale` control as a phone does. Chromium honours `text-size-adjust` only in device mode.

import type { ReactNode } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';
import { controls } from '../controls';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleText(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || 'infinity';
    const scaleStyle: object = { textSizeAdjust: `calc(100% * min(var(--font-scale), ${maxScale}))` };
    return render({ ...props, style: [props.style, scaleStyle] }, ref);
  };
}

function applyFontScale(): void {
  const { fontScale } = controls.getState();
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}

/** Call it before the first render, so that its listener runs before those of `useWindowDimensions`. */
export function simulateFontScale(): void {
  for (const component of [Text, TextInput]) scaleText(component as unknown as ForwardRefComponent);
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  controls.subscribe((state, previousState) => {
    if (state.fontScale !== previousState.fontScale) visualViewport?.dispatchEvent(new Event('resize'));
  });
}

import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native'

type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => unknown }

function scaleText(component: ForwardRefComponent, fontScale: number) {
  const { render } = component
  component.render = (props, ref) => {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale)
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {})
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    }
    const style = props.allowFontScaling === false ? props.style : [props.style, scaledStyle]
    return render({ ...props, style }, ref)
  }
}

/** Approximates a phone's text size setting, which react-native-web does not implement. */
export function applyFontScale(fontScale: number) {
  for (const component of [Text, TextInput]) {
    scaleText(component as unknown as ForwardRefComponent, fontScale)
  }

  // Each resize replaces the window's metrics. This listener runs before those of the app.
  Object.assign(Dimensions.get('window'), { fontScale })
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }))
}

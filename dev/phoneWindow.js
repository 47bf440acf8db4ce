import { Dimensions } from 'react-native';

/**
 * Scales the sizes that StyleSheet.create has registered. Icons use inline sizes
 * and stay as they are.
 */
function scaleTextStyles(fontScale) {
  for (const { style } of document.getElementById('react-native-stylesheet')
    .sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * fontScale}px`;
      }
    }
  }
}

/**
 * Makes Dimensions report the size of `phoneElement`, and emulates the system's
 * text size setting.
 */
export function emulatePhoneWindow(phoneElement, fontScale) {
  const adjustDimensions = () =>
    Object.assign(Dimensions.get('window'), {
      width: phoneElement.clientWidth,
      height: phoneElement.clientHeight,
      fontScale,
    });
  // This listener runs first, so later listeners receive the adjusted object.
  Dimensions.addEventListener('change', adjustDimensions);
  adjustDimensions();
  scaleTextStyles(fontScale);
}

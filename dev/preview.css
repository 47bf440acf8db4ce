@font-face {
  font-family: 'Outfit-Regular';
  src: url('../src/assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: 'Outfit-Medium';
  src: url('../src/assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: 'Outfit-SemiBold';
  src: url('../src/assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --phone-height: 100dvh;
  --inset-top: 44px;
  --inset-bottom: 28px;
  color-scheme: light dark;
  text-rendering: geometricPrecision;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#d8d4c9, #2a2825);
}

#phone {
  display: flex;
  width: 100%;
  height: var(--phone-height);
  overflow: clip;
}

nav {
  display: none;
  flex-direction: column;
  gap: 12px;
  font: 15px 'Outfit-Medium';
}
nav a {
  color: inherit;
}

/* react-native-safe-area-context reads the window's insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  --phone-margin: calc((100dvh - var(--phone-height)) / 2);
  padding-top: calc(var(--phone-margin) + var(--inset-top)) !important;
  padding-bottom: calc(var(--phone-margin) + var(--inset-bottom)) !important;
}

/* Native inputs have no focus ring or intrinsic width, and multiline ones grow with their text. */
#phone input,
#phone textarea {
  min-width: 0;
  outline: none;
  scroll-margin: 56px 0;
}
#phone textarea {
  field-sizing: content;
}
#phone * {
  scrollbar-width: none;
  scroll-padding: 0 16px;
}

/* Yoga has no automatic minimum width, so a long word wraps on the phone. */
:where(#phone [dir]) {
  min-width: 0;
}

/* A browser scrolls a hidden-overflow container to reveal a control of a sheet that is still opening. */
#phone [role='dialog'] > div,
#phone [role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* In a browser, pageX is relative to the page instead of the app's root view. */
#double-tap-guard {
  position: fixed;
}

/* The gesture library disables touch scrolling on a chart in browsers only. */
#phone [role='img'] * {
  touch-action: pan-y !important;
}

/* A phone with a home button. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

@media (min-width: 900px) {
  :root {
    --phone-height: min(844px, 100dvh);
  }
  #phone {
    width: 390px;
    border-radius: 40px;
    box-shadow: 0 12px 48px #0004;
  }
  nav {
    display: flex;
  }
}

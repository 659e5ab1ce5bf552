@font-face {
  font-family: Poppins-Regular;
  src: url('subset-fonts/Poppins-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Poppins-Medium;
  src: url('subset-fonts/Poppins-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('subset-fonts/Poppins-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Poppins-Bold;
  src: url('subset-fonts/Poppins-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('subset-fonts/MaterialDesignIcons.woff2');
  font-display: block;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--surround);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

:focus-visible {
  outline-offset: 2px;
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--outline) transparent;
}

/* The width is COLUMN_WIDTH in src/utils/sizes.ts. */
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  max-width: 520px;
  margin: 0 auto;
  overflow: hidden;
  background: var(--page);
  box-shadow: 0 0 40px var(--shadow);
}

:root[data-whole-width] #root {
  max-width: none;
}

/*
 * A screen under another, and a tab that is not chosen. Left to the navigators,
 * the first is laid out anew on Back and its list, measuring nothing, draws
 * every row; the second is still painted and takes the keyboard's focus.
 */
@supports (content-visibility: hidden) {
  #root [aria-hidden='true'][style*='display: none'],
  #root [aria-hidden='true'][style*='z-index: -1'] {
    display: flex !important;
    content-visibility: hidden;
  }
}

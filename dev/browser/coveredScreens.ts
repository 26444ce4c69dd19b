/**
 * On a phone, a covered stack screen keeps its layout. The web stack sets `display: none` on it, so its
 * FlashList measures every row as 0 high, renders extra rows and loses its scroll position.
 * `visibility: hidden` is inherited, and would restyle the whole screen at each navigation.
 */
export function preserveCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    [aria-hidden="true"][style*="display: none"] {
      display: flex !important;
      content-visibility: hidden;
      z-index: -1;
    }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}

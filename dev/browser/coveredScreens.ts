/**
 * On a phone, a covered stack screen keeps its layout. The web stack sets `display: none` on it, so its
 * FlashList measures every row as 0 high, renders extra rows and loses its scroll position.
 */
export function preserveCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}

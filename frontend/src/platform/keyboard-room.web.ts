/** Safari ignores `interactive-widget`: its keyboard lies over the page, and only the visual viewport shrinks and pans. */
export function makeRoomForKeyboard(): void {
  const viewport = window.visualViewport;
  if (!viewport) return;
  const page = document.documentElement;
  const follow = ({ type }: Event): void => {
    const { height, scale, pageTop } = viewport;
    // Zooming in shrinks it too, and must leave the page as it is.
    const isCovered = scale < 1.01 && height < page.clientHeight - 1;
    page.style.setProperty('--visible-height', isCovered ? `${height}px` : '');
    page.style.marginTop = isCovered ? `${pageTop}px` : '';
    if (isCovered && type === 'resize') {
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  };
  viewport.addEventListener('resize', follow);
  viewport.addEventListener('scroll', follow);
}

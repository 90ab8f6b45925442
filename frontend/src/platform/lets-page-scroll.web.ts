// A gesture sets `touch-action: none` over its whole view, and only a scroll container inside it lifts that.
export const LETS_PAGE_SCROLL = { overflowX: 'hidden', overflowY: 'auto' };

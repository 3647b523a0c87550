/**
 * In a browser the navigators hide a covered screen with `display: none`. Each `onLayout` on it would then hear that its
 * view has no size, and render it again while the next screen waits. A phone sends no such events, so they are dropped.
 */
export function keepCoveredLayouts() {
  window.ResizeObserver = class extends window.ResizeObserver {
    constructor(onResize) {
      super((entries, observer) => {
        const shown = entries.filter(({ target }) => target.checkVisibility());
        if (shown.length > 0) onResize(shown, observer);
      });
    }
  };
}

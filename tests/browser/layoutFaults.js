/** Runs in the page. Lists text that is clipped, overlaps or breaks inside a word, and targets under 44 points. */
export function layoutFaults() {
  const faults = [];
  const root = document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]');
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
  const scrollerOf = (element) => {
    while (element && !/auto|scroll/.test(getComputedStyle(element).overflowY)) element = element.parentElement;
    return element;
  };
  const sticksOut = (inner, outer) => inner.left < outer.left - 1 || inner.right > outer.right + 1;

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement;
    const isExcerpt = parent.dataset.testid === 'excerpt';
    if (!isShown(parent) || parent.closest('textarea') || isExcerpt) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d.%]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      // A name of 30 letters and no space has to break.
      if (range.getClientRects().length > 1 && word.length < 30) faults.push(`"${word}" breaks across lines`);
      words.push({ word, parent, box: range.getBoundingClientRect(), scroller: scrollerOf(parent) });
    }
  }

  for (const { word, parent, box, scroller } of words) {
    for (let holder = parent; holder && holder !== scroller; holder = holder.parentElement) {
      const frame = holder.getBoundingClientRect();
      const cutOff =
        getComputedStyle(holder).overflowY !== 'visible' && (box.bottom > frame.bottom + 3 || box.top < frame.top - 3);
      if (frame.width > 0 && (sticksOut(box, frame) || cutOff)) {
        faults.push(`"${word}" leaves its box`);
        break;
      }
    }
  }

  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 3;
  words.forEach((a, at) => {
    const other = words
      .slice(at + 1)
      .find((b) => a.scroller === b.scroller && a.parent !== b.parent && overlap(a.box, b.box));
    if (other) faults.push(`"${a.word}" overlaps "${other.word}"`);
  });

  for (const control of root.querySelectorAll('[role=button],[role=radio],[role=switch],[role=tab],input,textarea')) {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (isShown(control) && Math.min(width, height) < 43.9) faults.push(`"${name}" is ${width} × ${height}`);
  }
  return faults;
}

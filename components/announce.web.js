const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'assertive');
region.style.cssText = 'position:absolute;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

/** Has a screen reader say `text` once. */
export function announce(text) {
  region.replaceChildren(text);
}

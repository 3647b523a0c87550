/** Charts are laid out for a page of this many pixels, and then fitted to the paper. */
export const PAGE_WIDTH = 690;

const PREVIEW_MARGIN = 25;
export const PREVIEW_WIDTH = PAGE_WIDTH + 2 * PREVIEW_MARGIN;

/**
 * The printed report's CSS. Nothing in it relies on colour or on a background, which printers leave out. The font is
 * the phone's own: the PDF embeds it, and it has every script.
 */
export const reportStyle = (colors) => `
  * { margin: 0; padding: 0; box-sizing: border-box }
  body { font: 11px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.value};
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  header { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between;
    border-bottom: 2px solid ${colors.accent}; padding-bottom: 4px; margin-bottom: 8px }
  header p { font-size: 14px; font-weight: bold }
  h1 { font-size: 22px }
  h2 { font-size: 14px; color: ${colors.accent} }
  h3 { font-size: 12px }
  dl div { display: flex }
  dt { flex: none; width: 52px; color: ${colors.label} }
  dd { min-width: 0 }
  .caveats { margin-top: 3px }
  section { margin-top: 11px; break-inside: avoid }
  section p { margin-top: 3px }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  .list { margin-top: 4px; font-size: 10px; line-height: 1.2; table-layout: auto; overflow-wrap: normal }
  tr { break-inside: avoid }
  th, td { padding: 1px 0 1px 6px; text-align: right; font-weight: normal; border-bottom: 1px solid ${colors.divider} }
  tr > :first-child { padding-left: 0; text-align: left }
  table:not(.list) tr > :first-child { width: 30% }
  thead tr > * { font-size: 10px; color: ${colors.label}; vertical-align: bottom; border-color: ${colors.dim} }
  .row { display: flex; align-items: flex-start; gap: 14px; margin-top: 4px; break-inside: avoid }
  .row > * { flex: 1; min-width: 0 }
  .row table + table { margin-left: 24px }
  .row table:not(.list) tr > :first-child { width: 38% }
  .list td { white-space: nowrap }
  .row .list th + th { width: 0 }
  .bar div { border-top: 7px solid ${colors.accent} }
  figcaption { font-size: 10px; line-height: 1.2 }
  small { display: block }
  small, footer { font-size: 9px; color: ${colors.label} }
  svg { display: block; width: 100%; height: auto }
  footer { margin-top: 10px; break-inside: avoid }
  footer b { font-size: 11px; color: ${colors.value} }
  footer p + p { margin-top: 3px }
  body > section td:nth-child(2) { font-weight: bold }
  .roomy > section { font-size: 12px }
  .later-pages { break-before: page }
  @media screen {
    body { padding: ${PREVIEW_MARGIN}px; background: ${colors.solidCard} }
    .later-pages { margin-top: ${PREVIEW_MARGIN}px; border-top: 1px dashed ${colors.dim} }
  }`;

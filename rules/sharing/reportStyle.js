/** Charts are laid out for a page of this many pixels, and then fitted to the paper. */
export const PAGE_WIDTH = 690;
/** Between parts that stand side by side. */
export const GAP = 24;

const PREVIEW_MARGIN = 25;
export const PREVIEW_WIDTH = PAGE_WIDTH + 2 * PREVIEW_MARGIN;
export const PREVIEW_SHAPE = Math.SQRT2;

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
  h2 { break-after: avoid; font-size: 14px; color: ${colors.accent} }
  h3 { font-size: 12px; color: ${colors.accent} }
  p { margin-top: 2px }
  dl div { display: flex }
  dt { flex: none; width: 52px; color: ${colors.label} }
  dd, .row > * { flex: 1; min-width: 0 }
  section, footer { display: flow-root; margin-top: 10px }
  tr, .row, footer { break-inside: avoid }
  .row, .figures { display: flex; gap: ${GAP}px; margin-top: 2px }
  .figures > * { flex: auto; border-left: 2px solid ${colors.accent}; padding-left: 8px }
  h2 + .figures { float: left; width: 26% }
  .figures + table { width: 74% }
  strong { margin-right: 6px; font-size: 24px; line-height: 1.15 }
  table { width: 100%; border-collapse: collapse; overflow-wrap: normal }
  .summary tbody td { width: 17% }
  .summary td:nth-child(2) { font-weight: bold }
  .list tbody th { width: 25% }
  .list { font-size: 10px; line-height: 1.2 }
  th, td { padding: 1px 0 1px 14px; text-align: right; font-weight: normal; border-bottom: 1px solid ${colors.divider} }
  td, .summary th { white-space: nowrap }
  tr > :first-child { padding-left: 0; text-align: left }
  thead tr > * { font-size: 10px; color: ${colors.label}; vertical-align: bottom; border-color: ${colors.dim} }
  .summary tbody .bar { width: 26% }
  .bar div { border-top: 7px solid ${colors.accent} }
  figcaption { margin-top: 3px; font-size: 10px; line-height: 1.2 }
  small { display: block }
  small, footer { font-size: 9px; color: ${colors.label} }
  svg { display: block; width: 100%; height: auto }
  footer b { font-size: 11px; color: ${colors.value} }
  @media screen {
    body { padding: ${PREVIEW_MARGIN}px; border: 2px solid ${colors.divider}; background: ${colors.solidCard} }
  }`;

/** Charts are laid out for a page of this many pixels, and then fitted to the paper. */
export const PAGE_WIDTH = 690;
/** Between parts that stand side by side. */
export const GAP = 24;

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
  h3 { font-size: 12px; color: ${colors.accent} }
  p { margin-top: 2px }
  dl div { display: flex }
  dt { flex: none; width: 52px; color: ${colors.label} }
  dd, .row > * { min-width: 0 }
  section, footer { margin-top: 10px }
  tr, .row, footer { break-inside: avoid }
  .row, .figures { display: flex; gap: ${GAP}px; margin-top: 2px }
  .figures > * { flex: auto; border-left: 2px solid ${colors.accent}; padding-left: 8px }
  strong { font-size: 24px; line-height: 1.15 }
  table { width: 100%; border-collapse: collapse; overflow-wrap: normal }
  table:not(.list) tbody td { width: 17% }
  table:not(.list) td:nth-child(2) { font-weight: bold }
  .list { font-size: 10px; line-height: 1.2 }
  th, td { padding: 1px 0 1px 6px; text-align: right; font-weight: normal; border-bottom: 1px solid ${colors.divider} }
  td, table:not(.list) th { white-space: nowrap }
  tr > :first-child { padding-left: 0; text-align: left }
  thead tr > * { font-size: 10px; color: ${colors.label}; vertical-align: bottom; border-color: ${colors.dim} }
  table tbody td.bar { width: 34% }
  .bar div { border-top: 7px solid ${colors.accent} }
  figcaption { font-size: 10px; line-height: 1.2 }
  figcaption small { margin-left: 6px }
  section > small { display: block }
  small, footer { font-size: 9px; color: ${colors.label} }
  svg { display: block; width: 100%; height: auto }
  footer b { font-size: 11px; color: ${colors.value} }
  @media screen { body { padding: ${PREVIEW_MARGIN}px; background: ${colors.solidCard} } }`;

import { PREVIEW_WIDTH } from '../../rules/sharing/reportStyle';

/** A frame ignores the width that a page asks for, so it is given that width and then scaled. */
export default function HtmlView({ html, label, width, height }) {
  const scale = width / PREVIEW_WIDTH;
  const style = { width: PREVIEW_WIDTH, height: height / scale, border: 0, transformOrigin: '0 0', scale };
  return (
    <div style={{ width, height }}>
      {/* A new frame for each page, since a change of page would be a step in the browser's history. */}
      <iframe key={html} title={label} srcDoc={html} style={style} />
    </div>
  );
}

import { useCardWidth } from '../../components/useCardWidth';
import { PREVIEW_SHAPE, PREVIEW_WIDTH } from '../../rules/sharing/reportStyle';

const PAGE = { width: PREVIEW_WIDTH, height: PREVIEW_WIDTH * PREVIEW_SHAPE, border: 0, transformOrigin: '0 0' };

/** A frame ignores the width that a page asks for, so it is given that width and then scaled. */
export default function PagePreview({ html }) {
  const width = useCardWidth();
  return (
    <div data-testid="report-page" style={{ width, height: width * PREVIEW_SHAPE, overflow: 'hidden' }}>
      {/* A new frame for each page, since a change of page would be a step in the browser's history. */}
      <iframe key={html} title="The report" srcDoc={html} style={{ ...PAGE, scale: width / PREVIEW_WIDTH }} />
    </div>
  );
}

import type { FunnelColumn } from '@tender-finder/domain/funnel';
import type { BoardViewport, Point } from './board-viewport';

export const TICK_INTERVAL_MS = 16;

const HORIZONTAL_EDGE_WIDTH = 44;
const VERTICAL_EDGE_HEIGHT = 80;
/** The time at a side edge before each step, which lets the user stop at any column. */
const COLUMN_STEP_DELAY_MS = 550;
const MAX_SCROLL_PER_TICK = 18;

/** From -1 at the start edge to 1 at the end edge; 0 outside both edge zones. */
function getEdgeDepth(
  position: number,
  length: number,
  edgeSize: number,
): number {
  if (position < edgeSize) return Math.max(position / edgeSize - 1, -1);
  return Math.min(Math.max(1 - (length - position) / edgeSize, 0), 1);
}

/** Returns the tick function that scrolls the board while `pointer` is near an edge. */
export function createEdgeScroller(
  viewport: BoardViewport,
): (pointer: Point, column: FunnelColumn) => void {
  let timeAtEdgeMs = 0;

  return ({ x, y }, column) => {
    const { width, height } = viewport.layout;
    const verticalDepth = getEdgeDepth(y, height, VERTICAL_EDGE_HEIGHT);
    if (verticalDepth !== 0)
      viewport.scrollList(column, verticalDepth * MAX_SCROLL_PER_TICK);

    const direction = Math.sign(getEdgeDepth(x, width, HORIZONTAL_EDGE_WIDTH));
    timeAtEdgeMs = direction === 0 ? 0 : timeAtEdgeMs + TICK_INTERVAL_MS;
    if (timeAtEdgeMs >= COLUMN_STEP_DELAY_MS) {
      timeAtEdgeMs = 0;
      viewport.scrollByColumns(direction);
    }
  };
}

import type { IntegerRange } from '../../../types/limits';

export const PAGER_MARGIN_PT = 16;
export const PANEL_GAP_PT = 8;
/** The strip of the next panel that shows that the row scrolls. */
const NEXT_PANEL_VISIBLE_WIDTH_PT = 12;
const MIN_PANEL_WIDTH_PT = 340;
/** Two or four columns keep four-bar phrases aligned. Widths are at 100% font scale. */
const COLUMN_BREAKPOINTS = [
  { minPanelWidth: 680, columnCount: 4 },
  { minPanelWidth: 240, columnCount: 2 },
];

export interface PagerLayout {
  panelWidth: number;
  /** The distance between the starts of two adjacent panels. */
  snapInterval: number;
  visiblePanelCount: number;
}

export function getPagerLayout(windowWidth: number, sectionCount: number): PagerLayout {
  const fittingPanelCount = Math.max(
    Math.floor((windowWidth - 2 * PAGER_MARGIN_PT) / MIN_PANEL_WIDTH_PT),
    1,
  );
  const visiblePanelCount = Math.min(fittingPanelCount, sectionCount);
  const trailingWidth =
    sectionCount > visiblePanelCount ? NEXT_PANEL_VISIBLE_WIDTH_PT : PAGER_MARGIN_PT - PANEL_GAP_PT;
  const snapInterval = Math.floor(
    (windowWidth - PAGER_MARGIN_PT - trailingWidth) / visiblePanelCount,
  );
  return { panelWidth: snapInterval - PANEL_GAP_PT, snapInterval, visiblePanelCount };
}

export function getVisibleIndexRange(layout: PagerLayout, scrollOffset: number): IntegerRange {
  const firstIndex = Math.max(Math.round(scrollOffset / layout.snapInterval), 0);
  return { min: firstIndex, max: firstIndex + layout.visiblePanelCount - 1 };
}

export function getCardColumnCount(panelWidth: number, fontScale: number): number {
  const breakpoint = COLUMN_BREAKPOINTS.find(
    ({ minPanelWidth }) => panelWidth >= minPanelWidth * fontScale,
  );
  return breakpoint?.columnCount ?? 1;
}

import type { IntegerRange } from '../../../types/limits';

export const PAGER_MARGIN = 16;
export const PANEL_GAP = 8;
/** The strip of the next panel that shows that the row scrolls. */
const NEXT_PANEL_VISIBLE_WIDTH = 18;
const MIN_PANEL_WIDTH = 360;
const MIN_CARD_WIDTH = 170;

export interface PagerLayout {
  panelWidth: number;
  /** The distance between the starts of two adjacent panels. */
  snapInterval: number;
  visiblePanelCount: number;
}

export function getPagerLayout(windowWidth: number, sectionCount: number): PagerLayout {
  const fittingPanelCount = Math.max(
    Math.floor((windowWidth - 2 * PAGER_MARGIN) / MIN_PANEL_WIDTH),
    1,
  );
  const visiblePanelCount = Math.min(fittingPanelCount, sectionCount);
  const trailingWidth =
    sectionCount > visiblePanelCount ? NEXT_PANEL_VISIBLE_WIDTH : PAGER_MARGIN - PANEL_GAP;
  const snapInterval = Math.floor((windowWidth - PAGER_MARGIN - trailingWidth) / visiblePanelCount);
  return { panelWidth: snapInterval - PANEL_GAP, snapInterval, visiblePanelCount };
}

export function getVisibleIndexRange(layout: PagerLayout, scrollOffset: number): IntegerRange {
  const firstIndex = Math.max(Math.round(scrollOffset / layout.snapInterval), 0);
  return { min: firstIndex, max: firstIndex + layout.visiblePanelCount - 1 };
}

/** Two or four columns keep four-bar phrases aligned. Large text gets one. */
export function getCardColumnCount(panelWidth: number, fontScale: number): number {
  const fittingCardCount = panelWidth / (MIN_CARD_WIDTH * fontScale);
  if (fittingCardCount >= 4) return 4;
  return fittingCardCount >= 1.4 ? 2 : 1;
}

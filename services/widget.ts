import type { WidgetEntry } from '../domain/widgetTimeline';

/** Must equal the widget's name in both plugins of the Expo config. */
export const WIDGET_NAME = 'BiteOutlook';

export interface WidgetService {
  /** Replaces everything that the home-screen widget will show. */
  updateTimeline(timeline: readonly WidgetEntry[]): Promise<void>;
}

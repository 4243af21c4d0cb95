import type { WidgetEntry } from '../../domain/widgetTimeline';
import type { WidgetService } from '../../services/widget';

export interface FakeWidget extends WidgetService {
  getTimeline(): readonly WidgetEntry[];
}

export function createFakeWidget(): FakeWidget {
  let currentTimeline: readonly WidgetEntry[] = [];
  return {
    getTimeline: () => currentTimeline,
    async updateTimeline(timeline) {
      currentTimeline = timeline;
    },
  };
}

import { describe, expect, it } from 'vitest';
import { getTimelineValue } from '../../../core/widgets/timeline';
import { buildGallerySnapshot } from '../../../targets/plugin/gallerySnapshot';

describe('buildGallerySnapshot', () => {
  it('has data for every widget at its creation time', () => {
    const { places, createdAt } = buildGallerySnapshot('en');
    const [{ conditions, rain, alerts, meteogram }] = places;
    const timelines = [conditions, rain, alerts, meteogram.viewports];
    expect(timelines.map((timeline) => getTimelineValue(timeline, createdAt))).not.toContain(null);
  });

  it('is in the given language', () => {
    const { places, createdAt } = buildGallerySnapshot('de');
    expect(getTimelineValue(places[0].rain, createdAt).shortText).toBe('Regen ab 14:35');
  });
});

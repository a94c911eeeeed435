import type { ReactNode } from 'react';
import type { PlaceSummary } from '../../core/places/placeSummary';
import { Text } from '../components/Text';

/** A row's rain sentence, which stands out when rain is near. */
export function PlaceSentence({ summary }: { summary: PlaceSummary }): ReactNode {
  const { sentence, isRainNear } = summary;
  return (
    <Text
      variant={isRainNear ? 'label' : 'detail'}
      color={isRainNear ? 'primary' : 'textSecondary'}
    >
      {sentence}
    </Text>
  );
}

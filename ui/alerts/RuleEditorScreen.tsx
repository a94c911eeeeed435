import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatPlaceName } from '../../core/places/place';
import { useFormatter, usePlaces, useRules } from '../../state/hooks';
import { StackScreen } from '../components/StackScreen';
import { UnknownLinkScreen } from '../shell/UnknownLinkScreen';
import type { RuleEditorParams } from './alertRoutes';
import { RuleForm } from './editor/RuleForm';
import { useRouteItem } from './useRouteItem';

export function RuleEditorScreen(): ReactNode {
  const { placeId, ruleId } = useLocalSearchParams<RuleEditorParams>();
  const formatter = useFormatter();
  const place = useRouteItem(usePlaces(), placeId);
  const savedRule = useRouteItem(useRules(placeId), ruleId);
  if (!place || (ruleId && !savedRule)) return <UnknownLinkScreen />;

  const titleKey = savedRule ? 'alerts.editor.editTitle' : 'alerts.editor.newTitle';
  return (
    <StackScreen
      isModal
      title={formatter.t(titleKey, { place: formatPlaceName(place, formatter) })}
    >
      <RuleForm key={savedRule?.id ?? place.id} place={place} savedRule={savedRule} />
    </StackScreen>
  );
}

import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { MAX_RULES_PER_PLACE } from '../../../core/alerts/rule';
import type { Place } from '../../../core/places/place';
import { useDeliveryIssues } from '../../../state/alerts/useDeliveryIssues';
import { useRules } from '../../../state/hooks';
import { usePlaceWeather } from '../../../state/weather/usePlaceWeather';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { openRuleEditor } from '../alertRoutes';
import { useAlertContext } from '../useAlertContext';
import { NoRulesMessage } from './NoRulesMessage';
import { RuleRow } from './RuleRow';

export function RuleList({ place }: { place: Place }): ReactNode {
  const rules = useRules(place.id);
  const context = useAlertContext(place, usePlaceWeather(place).weather);
  const { t } = context.formatter;
  const { getRuleIssue } = useDeliveryIssues(place);
  const isAtLimit = rules.length >= MAX_RULES_PER_PLACE;
  return (
    <>
      <RowGroup label={t('alerts.detail.alerts')}>
        {rules.length === 0 && <NoRulesMessage />}
        {rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} issue={getRuleIssue(rule)} context={context} />
        ))}
      </RowGroup>
      {isAtLimit && (
        <Text variant="detail" color="textSecondary" isCentered>
          {t('alerts.limit', { limit: MAX_RULES_PER_PLACE })}
        </Text>
      )}
      <Button
        icon={PlusIcon}
        label={t('alerts.detail.add')}
        isDisabled={isAtLimit}
        onPress={() => openRuleEditor({ placeId: place.id })}
      />
    </>
  );
}

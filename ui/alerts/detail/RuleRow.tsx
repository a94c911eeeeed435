import type { ReactNode } from 'react';
import { formatRuleTitle, getRuleStatus, type AlertContext } from '../../../core/alerts/alertText';
import type { AlertRule } from '../../../core/alerts/rule';
import { updateRule } from '../../../state/alerts/ruleActions';
import type { DeliveryIssue } from '../../../state/alerts/useDeliveryIssues';
import { useRuntime } from '../../../state/RuntimeProvider';
import { ALERT_TYPE_ICONS } from '../../components/alertTypeIcons';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { ALERT_TYPE_COLORS } from '../alertAppearance';
import { openRuleEditor } from '../alertRoutes';
import { WarningText } from '../WarningText';

interface RuleRowProps {
  rule: AlertRule;
  issue: DeliveryIssue | null;
  context: AlertContext;
}

export function RuleRow({ rule, issue, context }: RuleRowProps): ReactNode {
  const runtime = useRuntime();
  const { formatter } = context;
  const title = formatRuleTitle(rule, formatter);
  const status = getRuleStatus(rule, context);
  const needsAttention = status.kind === 'active' || status.kind === 'unavailable';
  const subtitle = (
    <>
      {needsAttention ? (
        <WarningText>{status.text}</WarningText>
      ) : (
        <Text variant="detail" color="textSecondary">
          {status.text}
        </Text>
      )}
      {issue && (
        <>
          {'\n'}
          <Text variant="label" color="danger">
            {formatter.t(`alerts.issue.${issue}`)}
          </Text>
        </>
      )}
    </>
  );
  return (
    <Row
      icon={ALERT_TYPE_ICONS[rule.type]}
      iconColor={rule.paused ? 'textSecondary' : ALERT_TYPE_COLORS[rule.type]}
      title={title}
      titleColor={rule.paused ? 'textSecondary' : 'textPrimary'}
      subtitle={subtitle}
      control={
        <Switch
          label={title}
          isOn={!rule.paused}
          onChange={(isOn) => updateRule(runtime, rule.id, { paused: !isOn })}
        />
      }
      onPress={() => openRuleEditor({ placeId: rule.placeId, ruleId: rule.id })}
    />
  );
}

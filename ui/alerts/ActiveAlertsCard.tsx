import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatActiveAlert,
  formatRuleTitle,
  formatWatchedTypes,
  getRuleStatus,
  type AlertContext,
} from '../../core/alerts/alertText';
import { getActiveAlerts } from '../../core/alerts/evaluateRule';
import type { AlertRule } from '../../core/alerts/rule';
import type { PlaceWeather } from '../../core/forecast/placeWeather';
import type { Place } from '../../core/places/place';
import type { Timestamp } from '../../core/time/duration';
import { useDeliveryIssues } from '../../state/alerts/useDeliveryIssues';
import { useFormatter, useRules } from '../../state/hooks';
import { SPACING, usePalette } from '../../theme';
import { ALERT_TYPE_ICONS } from '../components/alertTypeIcons';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Row } from '../components/Row';
import { SectionLabel } from '../components/SectionLabel';
import { ALERT_TYPE_COLORS, DELIVERY_ISSUE_ICONS } from './alertAppearance';
import { openPlaceDetail, openRuleEditor } from './alertRoutes';
import { useAlertContext } from './useAlertContext';
import { WarningText } from './WarningText';

function InvitationRow({ placeId }: { placeId: string }): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  return (
    <Row
      icon={BellIcon}
      title={t('alerts.card.invitation')}
      subtitle={t('alerts.card.invitationHint')}
      accessory={<PlusIcon size={20} weight="bold" color={palette.primary} />}
      onPress={() => openRuleEditor({ placeId })}
    />
  );
}

function SummaryRow({ rules, context }: { rules: AlertRule[]; context: AlertContext }): ReactNode {
  const palette = usePalette();
  const { place, formatter } = context;
  const { t } = formatter;
  const [issue] = useDeliveryIssues(place).placeIssues;
  // A rule without data supports no all-clear.
  const isAllClear = rules.every(
    (rule) => rule.paused || getRuleStatus(rule, context).kind === 'clear',
  );
  return (
    <Row
      icon={issue ? DELIVERY_ISSUE_ICONS[issue] : BellIcon}
      iconColor={issue ? 'warningText' : 'primary'}
      title={t(isAllClear ? 'alerts.card.inactive' : 'alerts.card.manage')}
      subtitle={
        issue ? (
          <WarningText>{t(`alerts.issue.${issue}`)}</WarningText>
        ) : (
          formatWatchedTypes(rules, formatter)
        )
      }
      accessory={<CaretRightIcon size={16} weight="bold" color={palette.textSecondary} />}
      onPress={() => openPlaceDetail(place.id)}
    />
  );
}

interface ActiveAlertsCardProps {
  place: Place;
  weather: PlaceWeather;
  /** Called with the trigger time of a pressed alert. */
  onSelectTime: (time: Timestamp) => void;
}

export function ActiveAlertsCard({
  place,
  weather,
  onSelectTime,
}: ActiveAlertsCardProps): ReactNode {
  const context = useAlertContext(place, weather);
  const { formatter, now } = context;
  const rules = useRules(place.id);
  const alerts = getActiveAlerts(rules, weather, now);
  return (
    <Card isPadded={false}>
      {alerts.length > 0 && (
        <SectionLabel style={styles.heading}>{formatter.t('alerts.card.heading')}</SectionLabel>
      )}
      {alerts.map((alert) => (
        <Fragment key={alert.rule.id}>
          <Row
            icon={ALERT_TYPE_ICONS[alert.rule.type]}
            iconColor={ALERT_TYPE_COLORS[alert.rule.type]}
            title={formatRuleTitle(alert.rule, formatter)}
            subtitle={<WarningText>{formatActiveAlert(alert, context)}</WarningText>}
            onPress={() => onSelectTime(alert.match.triggeredFor)}
          />
          <Divider inset={SPACING.lg} />
        </Fragment>
      ))}
      {rules.length === 0 ? (
        <InvitationRow placeId={place.id} />
      ) : (
        <SummaryRow rules={rules} context={context} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { margin: SPACING.lg, marginBottom: 0 } });

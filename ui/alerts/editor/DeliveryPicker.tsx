import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { DELIVERIES, type AlertType, type Delivery } from '../../../core/alerts/rule';
import { useFormatter } from '../../../state/hooks';
import { useServices } from '../../../state/RuntimeProvider';
import { usePalette } from '../../../theme';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';

const DELIVERY_ICONS = { notification: BellIcon, liveActivity: TimerIcon };

interface DeliveryPickerProps {
  type: AlertType;
  value: Delivery;
  onChange: (delivery: Delivery) => void;
}

export function DeliveryPicker({ type, value, onChange }: DeliveryPickerProps): ReactNode {
  const palette = usePalette();
  const { t } = useFormatter();
  const { haptics } = useServices();
  const hintKey = type === 'rainSoon' ? 'radarDelivery' : 'forecastDelivery';
  return (
    <RowGroup label={t('alerts.editor.delivery')}>
      {DELIVERIES.map((delivery) => (
        <Row
          key={delivery}
          role="radio"
          aria-checked={delivery === value}
          icon={DELIVERY_ICONS[delivery]}
          title={t(`alerts.editor.deliveryName.${delivery}`)}
          subtitle={t(`alerts.editor.${hintKey}.${delivery}`)}
          accessory={
            delivery === value ? (
              <CheckCircleIcon size={26} weight="fill" color={palette.primary} />
            ) : (
              <CircleIcon size={26} weight="light" color={palette.textSecondary} />
            )
          }
          onPress={() => {
            haptics.playSelection();
            onChange(delivery);
          }}
        />
      ))}
    </RowGroup>
  );
}

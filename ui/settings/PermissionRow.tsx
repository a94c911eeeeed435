import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import type { TextButtonProps } from '../components/TextButton';

interface PermissionRowProps {
  icon: Icon;
  title: string;
  status: string;
  hasProblem: boolean;
  /** Shown as a link below the status; the whole row is its touch target. */
  action?: TextButtonProps;
  control?: ReactNode;
}

export function PermissionRow({
  status,
  hasProblem,
  action,
  ...rowProps
}: PermissionRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      iconColor={hasProblem ? 'warningText' : 'primary'}
      subtitle={
        <>
          <Text variant="detail" color={hasProblem ? 'warningText' : 'textSecondary'}>
            {status}
          </Text>
          {action && (
            <Text variant="label" color="primary">
              {`\n${action.label}`}
            </Text>
          )}
        </>
      }
      onPress={action?.onPress}
    />
  );
}

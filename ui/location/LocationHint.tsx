import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPermissionProblem, type PermissionProblem } from '../../core/places/myLocation';
import { useFormatter, useSettings } from '../../state/hooks';
import { useEnableMyLocation } from '../../state/location/useEnableMyLocation';
import { useLocationStatus } from '../../state/location/useLocationStatus';
import { useRuntime } from '../../state/RuntimeProvider';
import { SPACING, usePalette } from '../../theme';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { TextButton } from '../components/TextButton';
import { LocationProblemDialog } from './LocationProblemDialog';

interface HintCardProps {
  problem: PermissionProblem;
  isHidden: boolean;
  /** Present while the system would still show its permission prompt. */
  onAllow?: () => void;
}

function HintCard({ problem, isHidden, onAllow }: HintCardProps): ReactNode {
  const { myLocation } = useRuntime();
  const palette = usePalette();
  const { t } = useFormatter();
  return (
    <Card color="warningSurface" style={styles.card}>
      <GpsSlashIcon size={22} weight="bold" color={palette.warningText} />
      <View style={styles.content}>
        <Text weight="semibold">{t(`location.problem.${problem}.title`)}</Text>
        <Text variant="detail" color="warningText">
          {t(isHidden ? 'location.hint.hidden' : 'location.hint.outdated')}
        </Text>
        <View style={styles.actions}>
          <TextButton
            label={t(onAllow ? 'location.hint.allow' : 'common.openSettings')}
            onPress={onAllow ?? myLocation.openSettings}
          />
          {isHidden && (
            <TextButton
              label={t('location.hint.dismiss')}
              color="warningText"
              onPress={myLocation.disable}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

/** Says why My location is hidden or stands still, if the user has asked for it. */
export function LocationHint(): ReactNode {
  const { permission, isPending } = useLocationStatus();
  const { myLocationEnabled } = useSettings();
  const flow = useEnableMyLocation();
  const problem = permission && findPermissionProblem(permission);
  const canPrompt = problem === 'denied' && permission?.access === 'undetermined';
  return (
    <>
      {problem && (isPending || myLocationEnabled) && (
        <HintCard
          problem={problem}
          isHidden={!myLocationEnabled}
          onAllow={canPrompt ? flow.startAttempt : undefined}
        />
      )}
      <LocationProblemDialog flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useServices } from '../../src/hooks/useServices';
import type { LocationProblem } from '../../src/store/locationState';
import { spacing, touchSize } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconSquare } from '../ui/IconSquare';
import { largeStyles } from './largeStyles';

interface PermissionProblemProps {
  problem: Exclude<LocationProblem, 'undetermined'>;
  onContinue: () => void;
}

const ICONS: Record<PermissionProblemProps['problem'], IconName> = {
  denied: 'hand-left-outline',
  blocked: 'lock-closed-outline',
  approximate: 'locate-outline',
  disabled: 'power-outline',
};

/** Says why there is no position, with the remedies and a way on to the read-only dashboard. */
export function PermissionProblem({ problem, onContinue }: PermissionProblemProps): ReactElement {
  const { t } = useTranslation();
  const { location, reportError } = useServices();
  const { isLarge } = useSafeWindow();
  const canPrompt = problem === 'denied';
  const remedyStyle = [styles.remedy, isLarge && largeStyles.button];
  return (
    <>
      <View style={styles.heading}>
        <IconSquare name={ICONS[problem]} size={isLarge ? 56 : 40} />
        <AppText
          role="heading"
          variant="headline"
          style={[styles.title, isLarge && largeStyles.headline]}
        >
          {t(`location.problem.${problem}.title`)}
        </AppText>
      </View>
      <AppText role="alert" color="muted" style={isLarge && largeStyles.body}>
        {t(`location.problem.${problem}.body`)}
      </AppText>
      <View style={styles.actions}>
        <View style={styles.remedies}>
          <Button
            tone={canPrompt ? 'neutral' : 'primary'}
            label={t('location.openSettings')}
            onPress={() => void location.openSystemSettings().catch(reportError)}
            style={remedyStyle}
          />
          <Button
            tone={canPrompt ? 'primary' : 'neutral'}
            label={t('common.retry')}
            onPress={() => void location.resolveProblem().catch(reportError)}
            style={remedyStyle}
          />
        </View>
        <Button
          tone="card"
          label={t('location.continueWithoutGps')}
          onPress={onContinue}
          style={isLarge && largeStyles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xs },
  title: { flex: 1 },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  remedies: { flexDirection: 'row', gap: spacing.sm },
  remedy: { flex: 1, minHeight: touchSize.driving },
});

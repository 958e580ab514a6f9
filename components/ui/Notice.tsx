import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBoxSize } from '../../src/hooks/useBoxSize';
import { useColors } from '../../src/hooks/useColors';
import { spacing } from '../../src/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FitText } from './FitText';
import { IconButton } from './IconButton';
import { estimateTextWidthEm } from './textWidth';
import { Touchable } from './Touchable';

export interface NoticeProps {
  tone: 'accent' | 'success' | 'warning' | 'danger';
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const LARGE_NOTICE_HEIGHT = 70;
const MAX_ACTION_WIDTH_FRACTION = 0.34;

/** A message with at most one action. It fills a box of fixed height and fits its text to it. */
export function Notice({ tone, title, body, action, onDismiss }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { size, onLayout } = useBoxSize();
  const fontSize = size && size.height >= LARGE_NOTICE_HEIGHT ? 20 : 15;
  const actionWidth = Math.min(
    estimateTextWidthEm(action?.label ?? '', 'text') * fontSize + spacing.lg,
    (size?.width ?? Infinity) * MAX_ACTION_WIDTH_FRACTION,
  );

  return (
    <Card
      role="alert"
      aria-live="polite"
      onLayout={onLayout}
      style={[styles.notice, { borderColor: colors[tone] }]}
    >
      <View style={styles.message}>
        <FitText font="text" text={title} maxFontSize={fontSize} />
        {body ? (
          <AppText
            variant="caption"
            color="muted"
            adjustsFontSizeToFit
            allowFontScaling={false}
            numberOfLines={2}
            style={{ fontSize: fontSize * 0.8 }}
          >
            {body}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, { width: actionWidth, backgroundColor: colors[tone] }]}
        >
          <FitText
            font="text"
            align="center"
            color="onFill"
            text={action.label}
            maxFontSize={fontSize}
          />
        </Touchable>
      )}
      {onDismiss && <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, flexDirection: 'row' },
  message: {
    flex: 1,
    justifyContent: 'center',
    gap: 3,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.xs,
  },
  action: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
